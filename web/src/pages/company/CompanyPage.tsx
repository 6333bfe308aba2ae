import { Button, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import {
  companyPatchSchema,
  formatCentsPlain,
  formatVatRate,
  parseRand,
  parseVatPercent,
  type Company,
} from '@jobcard/domain';
import { Page } from '../../components/Page';
import { ProblemAlert } from '../../components/ProblemAlert';
import { Section } from '../../components/Section';
import { MoneyInput, TextInput } from '../../forms/fields';
import { FieldRow, Form } from '../../forms/Form';
import { UnsavedGuard } from '../../forms/UnsavedGuard';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useUpdateCompanyMutation } from '../../store/companyApi';
import { subscriptionInWords } from '../billing/subscriptionInWords';
import { ColourInput } from './ColourInput';
import { LogoField } from './LogoField';

const typedCompany = (company: Company): Record<string, string> => ({
  name: company.name,
  vatNumber: company.vatNumber ?? '',
  hourlyRateCents: formatCentsPlain(company.hourlyRateCents),
  vatRate: formatVatRate(company.vatRate).replace('%', ''),
  primaryColor: company.primaryColor.toUpperCase(),
  secondaryColor: company.secondaryColor.toUpperCase(),
});

export function CompanyPage(): ReactElement {
  const { company } = useMe();
  const now = useNow();
  const [update] = useUpdateCompanyMutation();
  const toast = useToast();
  const form = useOfficeForm({
    initial: typedCompany(company),
    schema: companyPatchSchema,
    parsers: { hourlyRateCents: parseRand, vatRate: parseVatPercent },
    save: ({ changed }) => update(changed).unwrap(),
    onSaved(saved) {
      form.restart(typedCompany(saved));
      toast.show('Company saved');
    },
  });
  return (
    <Page title="Company" lead={subscriptionInWords(company, now)}>
      <Form form={form} sx={{ maxWidth: 760 }}>
        <Section title="Details and rates">
          <Stack spacing={2.5} sx={{ pt: 0.5 }}>
            <FieldRow>
              <TextInput name="name" label="Company name" />
              <TextInput name="vatNumber" label="VAT number (optional)" inputMode="numeric" />
            </FieldRow>
            <FieldRow>
              <MoneyInput
                name="hourlyRateCents"
                label="Hourly rate"
                helperText="Excluding VAT. Completed jobs keep their rates."
              />
              <TextInput
                name="vatRate"
                label="VAT rate"
                inputMode="decimal"
                after="%"
                helperText="0 if you are not registered for VAT."
              />
            </FieldRow>
          </Stack>
        </Section>
        <Section title="Logo and colours">
          <Stack spacing={3}>
            <LogoField />
            <FieldRow>
              <ColourInput
                name="primaryColor"
                label="Primary colour"
                helperText="Buttons and links, here and on phones."
              />
              <ColourInput
                name="secondaryColor"
                label="Secondary colour"
                helperText="The office's menu, and accents."
              />
            </FieldRow>
          </Stack>
        </Section>
        <ProblemAlert error={form.error} />
        <Button type="submit" variant="contained" loading={form.saving} sx={{ alignSelf: 'end' }}>
          Save changes
        </Button>
        <UnsavedGuard hasChanges={form.hasChanges} />
      </Form>
    </Page>
  );
}
