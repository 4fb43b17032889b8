import {useNavigation} from '@react-navigation/native';
import {AppButton} from './AppButton';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <AppButton
      label="Back to the editor"
      icon="arrow-left"
      isIconOnly
      onPress={navigation.goBack}
    />
  );
}
