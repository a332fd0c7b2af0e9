import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAppState } from '@/hooks/use-app';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useTheme } from '@/hooks/use-theme';

import { FieldError } from '../base/field-error';
import { ListGroup, ListRow } from '../base/list-group';
import { SectionLabel } from '../base/section-label';
import { KeptCopyBanner } from '../recovery/kept-copy-banner';
import { useExport } from './use-export';

const EXPORT_ROWS = [
  { format: 'csv', icon: 'columns', label: 'Export CSV', hint: 'Spreadsheet' },
  { format: 'json', icon: 'code-braces', label: 'Export JSON', hint: 'Full backup' },
] as const;

export function TransferSection(): ReactNode {
  const navigation = useAppNavigation();
  const theme = useTheme();
  const keptCopies = useAppState((state) => state.keptCopies);
  const { activeFormat, errorMessage, startExport } = useExport();

  return (
    <>
      <SectionLabel label="Your data" />
      <ListGroup>
        {EXPORT_ROWS.map(({ format, icon, label, hint }) => (
          <ListRow
            key={format}
            icon={icon}
            label={label}
            value={hint}
            aria-label={label}
            accessibilityHint={hint}
            aria-busy={activeFormat === format}
            disabled={activeFormat !== null}
            trailing={
              activeFormat === format ? <ActivityIndicator color={theme.accent} /> : undefined
            }
            onPress={() => startExport(format)}
          />
        ))}
        <ListRow
          icon="download"
          label="Import from a file"
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
      <FieldError message={errorMessage} />
      {keptCopies.map((copy) => (
        <KeptCopyBanner key={copy.savedAt} copy={copy} />
      ))}
    </>
  );
}
