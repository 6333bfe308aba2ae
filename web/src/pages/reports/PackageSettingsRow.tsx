import { Button, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  countOf,
  EXPORT_FORMAT_LABELS,
  PACKAGE_SETTINGS_SCHEMAS,
  parseNumber,
  type ExportFormat,
  type ExportSettings,
  type PackageSettings,
} from '@jobcard/domain';
import { ProblemAlert } from '../../components/ProblemAlert';
import { SelectInput, TextInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useExportSettingsQuery, useSaveExportSettingsMutation } from './exportsApi';

const monthName = (month: number): string =>
  new Date(2000, month - 1).toLocaleString('en', { month: 'long' });
const MONTHS = Object.fromEntries(Array.from({ length: 12 }, (_, at) => [at + 1, monthName(at + 1)]));

const hasAccount = (format: ExportFormat): boolean => format !== 'quickbooks';
const taxLabel = (format: ExportFormat): string => (format === 'pastel' ? 'Tax type' : 'Tax code');

interface DialogProps {
  format: ExportFormat;
  settings: PackageSettings;
  reload: () => Promise<ExportSettings>;
  onClose: () => void;
}

function SettingsDialog({ format, settings, reload, onClose }: DialogProps): ReactElement {
  const [saveSettings] = useSaveExportSettingsMutation();
  const name = EXPORT_FORMAT_LABELS[format];
  const form = useOfficeForm({
    schema: PACKAGE_SETTINGS_SCHEMAS[format],
    parsers: { dueDays: parseNumber, yearEndMonth: parseNumber },
    initial: { ...settings, dueDays: String(settings.dueDays), yearEndMonth: String(settings.yearEndMonth) },
    // Settings are saved whole, so those that this form left alone are read again, and not put back.
    save: async ({ changed }) => saveSettings({ ...(await reload())[format], ...changed, format }).unwrap(),
    onSaved: onClose,
  });
  return (
    <FormDialog title={`${name} settings`} form={form} onClose={onClose}>
      {hasAccount(format) && (
        <TextInput name="salesAccount" label="Sales account" helperText={`Its code in ${name}`} />
      )}
      <TextInput
        name="taxCode"
        label={taxLabel(format)}
        helperText="For jobs with VAT. A job at 0% gets the code for none."
      />
      <TextInput name="dueDays" label="Days until due" inputMode="numeric" />
      {format === 'pastel' && (
        <SelectInput name="yearEndMonth" label="Financial year ends in" options={MONTHS} />
      )}
    </FormDialog>
  );
}

function summaryOf(format: ExportFormat, settings: PackageSettings): string {
  const parts = [
    hasAccount(format) && `Sales account ${settings.salesAccount}`,
    `${taxLabel(format)} ${settings.taxCode}`,
    `Due in ${countOf(settings.dueDays, 'day')}`,
    format === 'pastel' && `Year ends in ${monthName(settings.yearEndMonth)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function PackageSettingsRow({ format }: { format: ExportFormat }): ReactElement | null {
  const { data, error, refetch } = useExportSettingsQuery();
  const [editing, setEditing] = useState(false);
  if (format === 'generic') return null;
  if (!data) return <ProblemAlert error={error} onRetry={refetch} />;
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
      <Typography variant="body2" color="textSecondary">
        {summaryOf(format, data[format])}
      </Typography>
      <Button size="small" aria-label="Change the settings" onClick={() => setEditing(true)}>
        Change
      </Button>
      {editing && (
        <SettingsDialog
          format={format}
          settings={data[format]}
          reload={() => refetch().unwrap()}
          onClose={() => setEditing(false)}
        />
      )}
    </Stack>
  );
}
