import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '@/theme';
import {AppButton} from './AppButton';
import {AppIcon} from './AppIcon';
import {AppTextInput} from './Fields/InputField';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({label, query, onChange}: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <AppTextInput
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        value={query}
        style={[styles.input, query !== '' && styles.filledInput]}
        onChangeText={onChange}
      />
      <View style={styles.icon}>
        <AppIcon name="search" size={18} tone="muted" />
      </View>
      {query !== '' && (
        <AppButton
          label="Clear search"
          icon="x"
          isIconOnly
          variant="plain"
          style={styles.clearButton}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {justifyContent: 'center'},
  input: {paddingLeft: 40},
  filledInput: {paddingRight: sizes.control},
  icon: {position: 'absolute', left: spacing.md, pointerEvents: 'none'},
  clearButton: {position: 'absolute', right: 0},
});
