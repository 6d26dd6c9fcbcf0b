import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from './AppText';
import { Bar } from './Bar';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  back?: boolean;
}

export function Header({ title, back = true }: HeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Bar>
      {back && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
    </Bar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingHorizontal: space.sm },
});
