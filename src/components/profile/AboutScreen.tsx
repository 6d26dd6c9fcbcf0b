import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';
import { APP_VERSION } from '../../config/app';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Header } from '../common/Header';
import { layout } from '../common/layout';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Waiting } from '../common/Waiting';

interface License {
  name: string;
  text: string;
}

const STATEMENTS = ['privacy', 'independent', 'content'] as const;

const loadLicenses = async (): Promise<License[]> =>
  (await import('../../../assets/licenses.json')).default.licenses;

export function AboutScreen(): ReactElement {
  const content = useServices().catalogue.version;
  const licenses = useLoaded(loadLicenses);
  const [open, setOpen] = useState<License>();
  const close = (): void => setOpen(undefined);
  return (
    <Screen>
      <Header title={t('about.title')} />
      <FlatList
        data={licenses.value}
        keyExtractor={license => license.name}
        renderItem={({ item }) => (
          <Row title={item.name} onPress={() => setOpen(item)} />
        )}
        windowSize={3}
        contentContainerStyle={[layout.page, layout.list]}
        ListEmptyComponent={<Waiting on={licenses} />}
        ListHeaderComponent={
          <View style={layout.stack}>
            <Row
              icon="orbit"
              title={t('app.name')}
              detail={t('about.version', { app: APP_VERSION, content })}
            />
            {STATEMENTS.map(statement => (
              <Section key={statement} title={t(`about.${statement}`)}>
                <AppText>{t(`about.${statement}Text`)}</AppText>
              </Section>
            ))}
            <Section title={t('about.licenses')} />
          </View>
        }
      />
      {open && (
        <Sheet
          title={open.name}
          onClose={close}
          actions={<Button title={t('common.close')} onPress={close} />}
        >
          <AppText variant="caption">{open.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
