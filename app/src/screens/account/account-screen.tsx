import { formatDate } from '@handfast/core/lang/dates';
import { LANGUAGES, LANGUAGE_NAMES } from '@handfast/core/lang/language';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Avatar } from '@/components/disc';
import { Row, RowGroup } from '@/components/rows';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { APPEARANCES, usePreferences, useWords } from '@/contexts/preferences';
import { useAccount } from '@/contexts/session';
import { accountWords } from '@/lang/account';
import { common } from '@/lang/common';
import { layout } from '@/theme';
import { DeletionPage } from './deletion-page';
import { PasskeyList } from './passkey-list';
import { SettingRow } from './setting-row';
import { SignOutPage } from './sign-out-page';

export function AccountScreen(): ReactNode {
  const words = useWords(accountWords);
  const { appearance, language, updatePreferences } = usePreferences();
  const { legalName, email, birthDate } = useAccount().user;
  const [page, setPage] = useState<ReactNode>(null);
  return (
    <Screen large title={common[language].tabs.account}>
      <Card style={layout.row}>
        <Avatar name={legalName} size={48} />
        <View style={layout.fill}>
          <Text variant="heading">{legalName}</Text>
          <Text variant="label" color="muted" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          {birthDate ? (
            <Text variant="label" color="muted">
              {words.born(formatDate(birthDate, 'day', language, 'UTC'))}
            </Text>
          ) : null}
        </View>
      </Card>
      <PasskeyList />
      <RowGroup>
        <SettingRow
          icon="moon-outline"
          title={words.appearance}
          values={APPEARANCES}
          names={words.appearances}
          value={appearance}
          onChange={(value) => updatePreferences({ appearance: value })}
        />
        <SettingRow
          icon="globe-outline"
          title={words.language}
          values={LANGUAGES}
          names={LANGUAGE_NAMES}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
        <Row icon="help-circle-outline" label={words.notices} onPress={() => router.push('/about/help')} />
      </RowGroup>
      <RowGroup>
        <Row
          icon="log-out-outline"
          label={words.signOut.title}
          trailing={null}
          onPress={() => setPage(<SignOutPage />)}
        />
        <Row
          icon="trash-outline"
          tone="danger"
          label={words.deletion.title}
          onPress={() => setPage(<DeletionPage />)}
        />
      </RowGroup>
      <Sheet onClose={() => setPage(null)}>{page}</Sheet>
    </Screen>
  );
}
