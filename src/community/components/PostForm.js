import { Keyboard, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Banner } from '../../ui/Banner.js';
import { Screen } from '../../ui/Screen.js';
import { SegmentedControl } from '../../ui/SegmentedControl.js';
import { TextField } from '../../ui/TextField.js';
import { spacing } from '../../ui/theme.js';
import { useForm } from '../../ui/useForm.js';
import { useDraftAutosave } from '../hooks/useDraftAutosave.js';
import { usePhotoSelection } from '../hooks/usePhotoSelection.js';
import { usePostSubmission } from '../hooks/usePostSubmission.js';
import { getLocationForLine } from '../postDraft.js';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH, POST_TYPES, postSchema } from '../postSchema.js';
import { LineField } from './LineField.js';
import { LocationField } from './LocationField.js';
import { PhotoField } from './PhotoField.js';
import { PostDiscardGuard } from './PostDiscardGuard.js';
import { PostFormFooter } from './PostFormFooter.js';

const TYPE_OPTIONS = Object.entries(POST_TYPES).map(([value, { label }]) => ({ value, label }));

/** The form of a new post, or of `editedPost`. `isRestored` marks a stored `initialDraft`. */
export function PostForm({ title, postId, initialDraft, isRestored, editedPost }) {
  const submission = usePostSubmission({ postId, editedPost });
  const { values, errors, isSubmitting, setValue, getFieldProps, submitForm } = useForm({
    schema: postSchema,
    initialValues: initialDraft,
    onSubmit: submission.submitDraft,
  });
  const photoSelection = usePhotoSelection(values.photos, (photos) => setValue('photos', photos));
  const hasChanges = !submission.isSaved && (isRestored || !shallowEqual(values, initialDraft));
  const autosave = useDraftAutosave(postId, hasChanges && !editedPost ? values : null);

  function handleLineChange(line) {
    setValue('location', getLocationForLine(values, line));
    setValue('line', line);
  }

  function handleSubmit() {
    Keyboard.dismiss();
    autosave.flushDraft();
    submitForm();
  }

  const footer = (
    <PostFormFooter
      submitLabel={editedPost ? 'Save changes' : 'Publish'}
      errors={errors}
      submission={submission}
      isLoading={isSubmitting || submission.isSaved}
      isDisabled={photoSelection.isAdding}
      onSubmit={handleSubmit}
    />
  );

  return (
    <Screen title={title} footer={footer}>
      <View style={[styles.fields, isSubmitting && styles.locked]}>
        {isRestored && (
          <Banner tone="info" icon="history" message="This is the post you hadn’t sent yet." />
        )}
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={(type) => setValue('type', type)}
        />
        <TextField
          label="Title"
          hint={`${values.title.length} / ${MAX_TITLE_LENGTH}`}
          placeholder="Sum it up in a few words"
          returnKeyType="done"
          {...getFieldProps('title')}
        />
        <TextField
          label="Details"
          hint={`${values.body.length} / ${MAX_BODY_LENGTH}`}
          placeholder={POST_TYPES[values.type].bodyPlaceholder}
          multiline
          {...getFieldProps('body')}
        />
        <PhotoField photos={values.photos} selection={photoSelection} />
        <LineField line={values.line} error={errors.line} onChange={handleLineChange} />
        <LocationField
          draft={values}
          error={errors.location}
          onChange={(location) => setValue('location', location)}
        />
      </View>
      <PostDiscardGuard
        isActive={hasChanges}
        isEdit={Boolean(editedPost)}
        isSubmitting={isSubmitting}
        onDiscard={autosave.discardDraft}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
