import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Card } from '../../design-system/components/Card';
import { Notice } from '../../design-system/components/Notice';
import { Column } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import type { ScreenProps } from '../../navigation/params';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen>
      <Header title={title} />
      <ScreenScrollView>
        <Notice tone="info" icon={ShieldCheck} title="In short" message={summary} />
        {Object.entries(sections).map(([heading, body]) => (
          <Card key={heading}>
            <Column gap="xs">
              <Text variant="bodyBold" role="heading">
                {heading}
              </Text>
              <Text variant="small" color="secondary" selectable>
                {body}
              </Text>
            </Column>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
