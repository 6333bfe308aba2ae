import { CONTACT_FIELDS, CONTACT_LABELS, parseContactField, type ContactField } from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';
import { object } from 'yup';
import { DraftNotice } from '../components/DraftNotice';
import { Heading } from '../components/Heading';
import { Page } from '../components/Page';
import { SaveFooter } from '../components/SaveFooter';
import { FormText } from '../components/TextField';
import { WithJob } from '../components/WithJob';
import { shared } from '../constants/sharedStyles';
import { useDraftForm } from '../hooks/useDraftForm';
import { useLeaveSaved } from '../hooks/useLeaveSaved';
import { useAppDispatch } from '../store/hooks';
import { capture } from '../store/jobsSlice';
import type { JobView } from '../types/phone';
import type { ScreenProps } from '../types/routes';
import { DRAFT_KEYS } from '../utils/draftKeys';
import { isOtherClient } from '../utils/jobRows';
import { typedText } from '../utils/schemas';

/** `id` is the client that it is typed for. The office may give the job another meanwhile. */
type Contact = Record<ContactField | 'id', string>;

const schema = object(
  Object.fromEntries(
    CONTACT_FIELDS.map((field) => [field, typedText((typed) => parseContactField(field, typed))]),
  ),
);

const KEYPADS: Record<ContactField, Pick<TextInputProps, 'inputMode' | 'autoCapitalize'>> = {
  contactName: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
};

function ContactForm({ job }: { job: JobView }): ReactElement {
  const dispatch = useAppDispatch();
  const leave = useLeaveSaved(job);
  const [{ id, contactName, phone, email, name }] = useState(job.client);
  const { form, initial, busy, error, submit, discardDraft } = useDraftForm<Contact>({
    draftKey: DRAFT_KEYS.contact(job.id),
    schema,
    changesOnly: true,
    isObsolete: (draft) => isOtherClient(job, draft.id),
    initial: () => ({ id, contactName: contactName ?? '', phone: phone ?? '', email: email ?? '' }),
  });

  async function save(typed: Contact): Promise<void> {
    // A field that was left alone must not undo what the office changed while this was open.
    const edited = CONTACT_FIELDS.filter((field) => typed[field] !== initial[field]);
    await dispatch(
      capture('saveContact', job.id, Object.fromEntries(edited.map((field) => [field, typed[field]])), id),
    );
  }

  return (
    <Page
      footer={
        <SaveFooter
          label="Save"
          busy={busy}
          error={error}
          onPress={() => submit(save, () => leave('Contact saved'))}
        />
      }
    >
      <Heading title="Contact" detail={name} />
      <DraftNotice onDiscard={discardDraft} />
      <View style={[shared.card, shared.padded, shared.stack]}>
        {CONTACT_FIELDS.map((field) => (
          <FormText
            key={field}
            control={form.control}
            name={field}
            label={CONTACT_LABELS[field]}
            autoCorrect={false}
            autoComplete="off"
            {...KEYPADS[field]}
          />
        ))}
      </View>
    </Page>
  );
}

export function ContactScreen({ route }: ScreenProps<'Contact'>): ReactElement {
  return <WithJob jobId={route.params.jobId}>{(job) => <ContactForm job={job} />}</WithJob>;
}
