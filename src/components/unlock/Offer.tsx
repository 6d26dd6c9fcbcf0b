import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { catalogueSize } from '../../catalogue/size';
import { colors } from '../../config/theme';
import { useOpenCourse } from '../../hooks/useOpenCourse';
import type { Purchase } from '../../hooks/usePurchase';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { CourseOutline } from '../../types/content';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { grouped } from '../common/format';
import { layout } from '../common/layout';
import { Point } from '../common/Point';
import { Remark } from '../common/Remark';
import { SettledButton } from '../common/SettledButton';
import { StoreStatus } from './StoreStatus';

interface OfferProps {
  purchase: Purchase;
  /** The locked course that led here. */
  course?: CourseOutline;
}

function Price({ online, price }: Purchase): ReactElement {
  if (!online) {
    return <Remark tone="notice" text={t('unlock.offline')} />;
  }
  if (price.failed) {
    return (
      <>
        <Remark text={t('unlock.noPrice')} />
        <Button
          tone="secondary"
          title={t('common.retry')}
          onPress={price.retry}
        />
      </>
    );
  }
  return (
    <View style={layout.center}>
      {price.value ? (
        <AppText variant="hero" color={colors.reward}>
          {price.value}
        </AppText>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={colors.reward}
        />
      )}
      <AppText centered variant="caption">
        {t('unlock.once')}
      </AppText>
    </View>
  );
}

export function Offer({ purchase, course }: OfferProps): ReactElement {
  const open = useOpenCourse();
  const { courses, areas, questions, problems } = catalogueSize(
    useServices().catalogue.courses,
  );
  const outcome = purchase.status?.outcome;
  return (
    <View style={[layout.sheet, { borderColor: colors.reward }]}>
      <View>
        <AppText centered role="heading" variant="title">
          {t('unlock.heading')}
        </AppText>
        {course && (
          <AppText centered variant="caption">
            {t('unlock.lockedCourse', { title: course.title })}
          </AppText>
        )}
      </View>
      <Point icon="bookshelf" text={t('unlock.courses', { courses, areas })} />
      <Point
        icon="format-list-numbered"
        text={t('unlock.questions', {
          questions: grouped(questions),
          problems: grouped(problems),
        })}
      />
      <Point icon="timer-outline" text={t('unlock.exams')} />
      <Price {...purchase} />
      <SettledButton
        subject={outcome ?? ''}
        tone="reward"
        title={t('unlock.buy')}
        disabled={!purchase.price.value || outcome === 'waiting'}
        onPress={purchase.buy}
      />
      <StoreStatus purchase={purchase} errand="buy" />
      {course && (
        <Button
          tone="secondary"
          title={t('unlock.tryFree')}
          onPress={() => open(course.id)}
        />
      )}
    </View>
  );
}
