import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { percentOf } from '../common/format';
import { layout } from '../common/layout';

interface AreaBarProps {
  title: string;
  correct: number;
  total: number;
  /** The bar itself. */
  children: ReactElement;
}

export function AreaBar({
  title,
  correct,
  total,
  children,
}: AreaBarProps): ReactElement {
  return (
    <View style={[layout.glass, layout.list]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">
            {total > 0
              ? t('common.outOf', { part: correct, whole: total })
              : t('progress.notStarted')}
          </AppText>
        </View>
        {total > 0 && (
          <AppText variant="heading">
            {t('common.percent', { value: percentOf(correct / total) })}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
