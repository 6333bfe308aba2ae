import { LIMITS, PALETTE, RADII, trimmedText } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { ActionButton } from '../../components/ActionButton';
import { Page } from '../../components/Page';
import { Revealed } from '../../components/Revealed';
import { SaveFooter } from '../../components/SaveFooter';
import { SignaturePad } from '../../components/SignaturePad';
import { FieldLabel, FieldMessage, FormText } from '../../components/TextField';
import { shared } from '../../constants/sharedStyles';
import { useBrand } from '../../hooks/useBrand';
import { useDraftForm } from '../../hooks/useDraftForm';
import { newId } from '../../services/platform/ids';
import { useAppDispatch } from '../../store/hooks';
import { completeJob } from '../../store/jobsSlice';
import type { SignOffPreview } from '../../types/capture';
import type { JobView } from '../../types/phone';
import type { Drawing } from '../../types/platform';
import type { Navigation } from '../../types/routes';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { isSignature } from '../../utils/signature';
import { signatureImage } from '../../utils/signatureImage';
import { toast } from '../../utils/toast';

const schema = object({ signerName: trimmedText(LIMITS.nameLength).required("Enter the signer's name.") });

function padProblem(drawing: Drawing | undefined, outdated: boolean): string | undefined {
  if (!drawing && outdated) return 'The card has just changed. Ask the client to check it and sign again.';
  if (!drawing) return 'Ask the client to sign in the box.';
  return isSignature(drawing.strokes) ? undefined : 'That is too small to be a signature. Sign again.';
}

interface Props {
  job: JobView;
  /** What is being signed for, which `children` shows. */
  shown: SignOffPreview;
  /** Told whether there are strokes on the pad. */
  onSigning(signing: boolean): void;
  children: ReactNode;
}

export function SignatureForm({ job, shown, onSigning, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<Navigation>();
  const { outline } = useBrand();
  const [signatureId, setSignatureId] = useState(newId);
  const [drawing, setDrawing] = useState<Drawing>();
  const [touching, setTouching] = useState(false);
  const [tried, setTried] = useState(false);
  const [outdated, setOutdated] = useState(false);
  const { form, busy, error, submit } = useDraftForm({
    draftKey: DRAFT_KEYS.signer(job.id),
    schema,
    initial: () => ({ signerName: job.client.contactName ?? '' }),
  });
  const problem = padProblem(drawing, outdated);
  const shownProblem = tried || (outdated && !drawing) ? problem : undefined;

  const signing = drawing !== undefined;
  useEffect(() => {
    onSigning(signing);
    return () => onSigning(false);
  }, [onSigning, signing]);

  // A signature stands only for the summary under which it was drawn.
  const summary = JSON.stringify(shown.summary);
  const [lastSummary, setLastSummary] = useState(summary);
  if (summary !== lastSummary) {
    setLastSummary(summary);
    if (signing) clear(true);
  }

  function completed(): void {
    toast('success', `${job.card.number} is completed and saved on this phone`);
    navigation.popToTop();
  }

  async function confirm(): Promise<void> {
    setTried(true);
    if (!drawing || problem) return void (await form.trigger());
    const sourceUri = signatureImage(drawing.strokes);
    await submit(
      ({ signerName }) => dispatch(completeJob(job.id, { signatureId, signerName, sourceUri, shown })),
      completed,
    );
  }

  function clear(cardChanged = false): void {
    setOutdated(cardChanged);
    setDrawing(undefined);
    setTouching(false);
    setTried(false);
    setSignatureId(newId());
  }

  return (
    <Page
      scrollEnabled={!touching}
      footer={<SaveFooter label="Confirm" busy={busy} error={error} onPress={confirm} />}
    >
      {children}
      <FormText
        control={form.control}
        name="signerName"
        onChange={() => form.clearErrors()}
        label="Signer's name"
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <Revealed when={shownProblem !== undefined} style={shared.tight}>
        <View style={styles.padTitle}>
          <FieldLabel label="Signature" />
          <ActionButton label="Clear" spoken="Clear the signature" mode="text" compact onPress={clear} />
        </View>
        <View
          role="img"
          aria-label="Signature pad"
          style={[styles.pad, { borderColor: shownProblem ? PALETTE.danger : outline }]}
        >
          <SignaturePad key={signatureId} onDrawn={setDrawing} onTouching={setTouching} />
        </View>
        <FieldMessage message={shownProblem} />
      </Revealed>
    </Page>
  );
}

const styles = StyleSheet.create({
  padTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -8,
    marginBottom: -4,
  },
  pad: {
    height: 170,
    borderWidth: 1,
    borderRadius: RADII.control,
    overflow: 'hidden',
    backgroundColor: PALETTE.surface,
  },
});
