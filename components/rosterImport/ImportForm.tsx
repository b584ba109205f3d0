import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenBody } from '@/components/ui/screen/ScreenBody';
import type { RosterImport } from '@/hooks/useRosterImport';

interface ImportFormProps {
  rosterImport: RosterImport;
  hasPartners: boolean;
}

export function ImportForm({ rosterImport, hasPartners }: ImportFormProps) {
  const { text, errorMessage, isChecking, changeText, previewText, previewFile } = rosterImport;
  return (
    <ScreenBody footer={<Button label="Preview" isLoading={isChecking} onPress={previewText} />}>
      <TextField
        label="Paste your list"
        hint="Cells from a spreadsheet, or one name a line."
        placeholder={
          hasPartners
            ? 'For example:\nDana Reyes & Sam Okafor\nLee Park & Ana Ruiz'
            : 'For example:\nDana Reyes 3.5\nSam Okafor 3.0'
        }
        multiline
        autoCorrect={false}
        value={text}
        onChange={changeText}
        error={errorMessage}
        isDisabled={isChecking}
        style={styles.input}
      />
      <Button
        label="Choose a CSV file"
        icon="file-delimited-outline"
        variant="outline"
        isDisabled={isChecking}
        onPress={previewFile}
      />
      <Card>
        <ListRow
          icon="table-large"
          title="Columns in any order"
          subtitle={`Name (or first and last), rating, ${hasPartners ? 'partner, team, ' : ''}username and e-mail. Only the name is needed.`}
        />
        <ListRow
          icon="account-clock-outline"
          title="Everyone starts as a guest"
          subtitle="So you can schedule before they have the app."
        />
        <ListRow
          icon="email-fast-outline"
          title="Accounts get an invite"
          subtitle="By username or verified e-mail, in the app. We don’t keep the addresses."
        />
      </Card>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 176 },
});
