import { useDispatch } from 'react-redux';
import { Button } from '../ui/Button.js';
import { Screen } from '../ui/Screen.js';
import { enterAsGuest } from './accountSlice.js';

export function WelcomeScreen({ navigation }) {
  const dispatch = useDispatch();

  function continueAsGuest() {
    dispatch(enterAsGuest());
    navigation.replace('Tabs');
  }

  return (
    <Screen title="Headland" isTabRoot>
      <Button variant="secondary" label="Continue as guest" onPress={continueAsGuest} />
    </Screen>
  );
}
