import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/AppText';
import {GRIP_WIDTH} from '@/components/RowList/ReorderStrip';
import {
  BRACKET_GUTTER_WIDTH,
  COLUMN_LABELS,
  type ColumnStyles,
} from './columns';

const HEADINGS = {
  number: 'No.',
  ...COLUMN_LABELS,
  name: 'Name · Type',
  follow: 'Follow',
};
const COLUMNS = Object.keys(HEADINGS) as Array<keyof typeof HEADINGS>;

export const ColumnHeadings = memo(function ColumnHeadingsView({
  columns,
}: {
  columns: ColumnStyles;
}) {
  return (
    <View aria-hidden style={styles.headings}>
      {COLUMNS.map(column => (
        <View key={column} style={columns[column]}>
          <AppText
            variant="column"
            tone="muted"
            allowFontScaling={false}
            style={[
              column === 'preWait' && styles.preWait,
              column === 'follow' && styles.follow,
            ]}>
            {HEADINGS[column]}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  headings: {
    height: 28,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: BRACKET_GUTTER_WIDTH,
    paddingRight: GRIP_WIDTH - 3,
  },
  preWait: {textAlign: 'right'},
  follow: {width: 64, marginLeft: 12, textAlign: 'center'},
});
