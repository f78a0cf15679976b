import { useNavigation } from '@react-navigation/native';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  Button,
  ConnectionBanner,
  DiscardGuard,
  FormTextField,
  OrderRow,
  OverlayHost,
  PhotoViewer,
  Screen,
  ScrollContent,
  SubmitButton,
} from '../../../components';
import { useProgramRules } from '../../../contexts/AccountContext';
import { useAdapters } from '../../../contexts/AdaptersContext';
import { useSavePodDraft } from '../../../hooks/useDrafts';
import { useForm } from '../../../hooks/useForm';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../../utils/validation';
import { LocationVerdict } from './LocationVerdict';
import { styles } from './styles';
import { usePodCapture } from './usePodCapture';
import { Viewfinder } from './Viewfinder';

function getSubmitLabelKey(order, { photos, locationState }) {
  if (photos.length === 0) return 'capturePod.photoFirst';
  if (locationState === 'locating') return 'capturePod.waitingForLocation';
  const needsReview = locationState !== 'verified' || order.status === 'flagged';
  return needsReview ? 'capturePod.submitForReview' : 'capturePod.submit';
}

/** `draft` is a refused POD draft to edit. */
export function PodForm({ order, draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { photoFiles } = useAdapters();
  const { textLimits } = useProgramRules();
  const savePodDraft = useSavePodDraft(order);
  const [viewedIndex, setViewedIndex] = useState(null);
  const [draftPhotos] = useState(() =>
    (draft?.photos ?? []).map((photo) => ({
      ...photo,
      uri: photoFiles.getPhotoUri(photo.fileName),
    })),
  );
  const capture = usePodCapture(order.sitePin, draftPhotos);
  const { photos, locationState, isNoteRequired } = capture;

  async function submitPod({ note }) {
    await savePodDraft.mutateAsync({ photos, note: note.trim() });
    navigation.popTo('OrderDetail', { orderId: order.id, summary: order });
  }

  const form = useForm({
    initialValues: { note: draft?.note ?? '' },
    validationSchema: object({
      note: isNoteRequired
        ? createRequiredTextSchema(textLimits.note, 'pod_note_required')
        : createOptionalTextSchema(textLimits.note),
    }),
    onSubmit: submitPod,
  });

  function removeViewedPhoto() {
    capture.removePhoto(viewedIndex);
    setViewedIndex(null);
  }

  const photoViewer =
    viewedIndex === null ? null : (
      <PhotoViewer
        sources={photos.map(({ uri }) => ({ uri }))}
        index={viewedIndex}
        onIndexChange={setViewedIndex}
        onClose={() => setViewedIndex(null)}
      >
        <Button
          variant="danger"
          icon="camera-retake-outline"
          label={t('capturePod.removePhoto')}
          style={styles.fill}
          onPress={removeViewedPhoto}
        />
      </PhotoViewer>
    );
  const showsNote = !['verified', 'locating'].includes(locationState) || form.values.note !== '';

  return (
    <FormikProvider value={form}>
      <OverlayHost overlay={photoViewer}>
        <Screen
          hasHero
          footer={
            <SubmitButton
              label={t(getSubmitLabelKey(order, capture))}
              isDisabled={photos.length === 0 || locationState === 'locating'}
              invalidMessage={isNoteRequired ? t('capturePod.noteMissing') : undefined}
            />
          }
        >
          <ConnectionBanner />
          <ScrollContent
            hero={
              <Viewfinder
                photos={photos}
                onCapture={capture.addPhoto}
                onOpenPhoto={setViewedIndex}
                onClose={navigation.goBack}
              />
            }
          >
            <LocationVerdict sitePin={order.sitePin} capture={capture} />
            {showsNote ? (
              <FormTextField
                name="note"
                label={isNoteRequired ? t('capturePod.noteRequired') : t('capturePod.noteOptional')}
                placeholder={t('capturePod.noteExample')}
              />
            ) : null}
            <OrderRow order={order} />
          </ScrollContent>
        </Screen>
      </OverlayHost>
      <DiscardGuard
        hasUnsavedInput={photos.some((photo) => !photo.fileName)}
        message={t('discard.pod')}
      />
    </FormikProvider>
  );
}
