import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';

/** Opens the privacy policy, from a screen that has no menu. */
export function YourDataLink({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionButton
      look="plain"
      glyph="lock"
      label={t('data:title')}
      style={style}
      onPress={() => navigation.navigate('YourData')}
    />
  );
}
