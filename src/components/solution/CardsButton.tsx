import { type ReactElement, useState } from 'react';
import { useAreaContent } from '../../hooks/useContent';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Typeset } from '../typeset/Typeset';

interface CardsButtonProps extends Pick<ButtonProps, 'style'> {
  lessonId: string;
}

/** Opens a lesson's teaching cards over the screen. */
export function CardsButton({
  lessonId,
  style,
}: CardsButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  const lesson = useAreaContent(lessonId).value?.lessons.find(
    it => it.id === lessonId,
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        tone="secondary"
        icon="cards"
        title={t('solution.cards')}
        onPress={() => setOpen(true)}
        style={style}
      />
      {open && lesson && (
        <Sheet
          title={lesson.title}
          onClose={close}
          actions={<Button title={t('common.close')} onPress={close} />}
        >
          <Typeset
            id={lesson.id}
            blocks={lesson.teachingCards.map(({ title, text }) => ({
              kind: 'step',
              title,
              text,
            }))}
            figures={Object.assign(
              {},
              ...lesson.teachingCards.map(card => card.figures),
            )}
          />
        </Sheet>
      )}
    </>
  );
}
