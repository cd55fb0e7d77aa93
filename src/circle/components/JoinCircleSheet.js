import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { object } from 'yup';
import { inviteCodeSchema } from '../../../functions/circle/circleSchemas.js';
import { callFunction } from '../../core/firebase.js';
import { AppText } from '../../ui/AppText.js';
import { Banner } from '../../ui/Banner.js';
import { Button } from '../../ui/Button.js';
import { formatList } from '../../ui/formatList.js';
import { FormSheet } from '../../ui/FormSheet.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { ModalSheet } from '../../ui/Sheet.js';
import { TextField } from '../../ui/TextField.js';
import { colors, fonts } from '../../ui/theme.js';
import { describeCircleError, extractInviteCode } from '../circleMessages.js';
import { selectCircle, startSharing } from '../circleSlice.js';
import { useCircleFunction } from '../hooks/useCircleFunction.js';
import { SharingDisclosure } from './SharingDisclosure.js';

const FORM_SCHEMA = object({ code: inviteCodeSchema });
// Long enough for a pasted invite message.
const MAX_INPUT_LENGTH = 500;

function CodeFields({
  form: { values, errors, failureMessage, isSubmitting, setValue, submitForm },
}) {
  return (
    <>
      <AppText color={colors.mutedText}>
        Ask a member for a code. You will see who is in the circle before you share anything.
      </AppText>
      <TextField
        label="Invite code"
        hint="6 characters"
        value={values.code}
        error={errors.code ?? failureMessage}
        maxLength={MAX_INPUT_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        style={styles.code}
        onChangeText={(text) => setValue('code', extractInviteCode(text))}
        onSubmitEditing={submitForm}
      />
      <Button label="Find circle" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}

/** Looks up a code, names the circle's members, and joins only after a confirmation. */
export function JoinCircleSheet({ onClose }) {
  const { firebase, navigator } = useRuntime();
  const dispatch = useDispatch();
  const [invite, setInvite] = useState(null);
  const [replacedCircle] = useState(useSelector(selectCircle));
  const [redeemInvite, isJoining] = useCircleFunction('redeemInvite', ({ circleId }) => {
    dispatch(startSharing(circleId));
    onClose();
    navigator.openScreen('Circle');
  });

  async function previewInvite({ code }) {
    setInvite({ code, ...(await callFunction(firebase, 'previewInvite', { code })) });
  }

  if (!invite) {
    return (
      <FormSheet
        title="Join a circle"
        schema={FORM_SCHEMA}
        initialValues={{ code: '' }}
        describeError={describeCircleError}
        onSubmit={previewInvite}
        onClose={onClose}
      >
        {(form) => <CodeFields form={form} />}
      </FormSheet>
    );
  }
  return (
    <ModalSheet title={`Join ${invite.circleName}?`} onClose={onClose}>
      <SharingDisclosure audience={formatList([...invite.memberNames, 'anyone who joins later'])} />
      {replacedCircle && (
        <Banner message={`You can be in one circle, so you will leave ${replacedCircle.name}.`} />
      )}
      <Button
        label="Join and start sharing"
        isLoading={isJoining}
        onPress={() => redeemInvite({ code: invite.code, replacedCircleId: replacedCircle?.id })}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 4 },
});
