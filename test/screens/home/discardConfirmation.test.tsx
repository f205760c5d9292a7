import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, renderAsync, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import Button from '../../../src/components/Button';
import {useDiscardConfirmation} from '../../../src/components/useDiscardConfirmation';
import {createI18n} from '../../../src/language/i18n';
import {DevicesContext} from '../../../src/shared/services/devices';
import {createFakePhone} from '../../support/devices';
import {tapControl} from '../../support/renderApp';

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

const FormScreen = ({navigation, route}) => {
  const {discardDialog, leaveWithoutConfirmation} = useDiscardConfirmation(
    route.params.hasUnsavedInput,
  );
  return (
    <>
      <Button
        label="Save"
        onPress={() => leaveWithoutConfirmation(navigation.goBack)}
      />
      {discardDialog}
    </>
  );
};

const renderForm = async hasUnsavedInput => {
  const navigation = createNavigationContainerRef();
  const {devices} = createFakePhone();
  await renderAsync(
    <SafeAreaProvider initialMetrics={devices.safeArea}>
      <DevicesContext value={devices}>
        <I18nextProvider i18n={createI18n('en')}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator>
              <Stack.Screen name="List" component={EmptyScreen} />
              <Stack.Screen name="Form" component={FormScreen} />
              <Stack.Screen name="Review" component={EmptyScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </I18nextProvider>
      </DevicesContext>
    </SafeAreaProvider>,
  );
  await act(async () => navigation.navigate('Form', {hasUnsavedInput}));
  return navigation;
};

test('without unsaved input, going back needs no confirmation', async () => {
  const navigation = await renderForm(false);

  await act(async () => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('Keep editing closes the dialog and stays on the form', async () => {
  const navigation = await renderForm(true);
  await act(async () => navigation.goBack());

  await tapControl('Keep editing');

  expect(navigation.getCurrentRoute().name).toBe('Form');
  expect(screen.queryByText('Leave without saving?')).toBeNull();
});

test('Discard completes the blocked navigation', async () => {
  const navigation = await renderForm(true);
  await act(async () => navigation.goBack());

  await tapControl('Discard');

  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('leaveWithoutConfirmation skips the dialog', async () => {
  const navigation = await renderForm(true);

  await tapControl('Save');

  expect(navigation.getCurrentRoute().name).toBe('List');
});

test('a form under another screen does not block a reset', async () => {
  const navigation = await renderForm(true);
  await act(async () => navigation.navigate('Review'));

  await act(async () => navigation.reset({routes: [{name: 'List'}]}));

  expect(navigation.getCurrentRoute().name).toBe('List');
});
