import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { LayerHost } from '@/components/ui/overlays/layer';
import { QuestionDialog } from '@/components/ui/overlays/question_dialog';
import { Sheet } from '@/components/ui/overlays/sheet';
// Loaded here, so that its first, slow compilation is not on a test's clock.
import '@/components/ui/overlays/sheet_panel';
import { Text } from '@/components/ui/text';
import { confirm } from '@/hooks/use_confirm';
import { useLeaveGuard } from '@/hooks/use_leave_guard';

const Stack = createNativeStackNavigator();
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const inTree = (text) => screen.queryByText(text, { includeHiddenElements: true }) !== null;

function Editor({ navigation }) {
  const [open, setOpen] = useState(false);
  const [renders, setRenders] = useState(0);
  useLeaveGuard(true);
  const ask = async () => {
    void confirm({ title: 'Remove it?', message: '', action: 'Remove' });
    await Promise.resolve();
    setRenders(renders + 1);
  };
  return (
    <LayerHost>
      <Button label="Open sheet" onPress={() => setOpen(true)} />
      <Sheet open={open} title="Options" onClose={() => setOpen(false)}>
        <Button label="Ask" onPress={ask} />
        <Button label="Go on" onPress={() => navigation.navigate('Further')} />
      </Sheet>
    </LayerHost>
  );
}

beforeEach(() =>
  render(
    <LayerHost>
      <NavigationContainer initialState={{ routes: [{ name: 'Tabs' }, { name: 'Editor' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
          <Stack.Screen name="Editor" component={Editor} />
          <Stack.Screen name="Further">{() => <Text>Further on</Text>}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <QuestionDialog />
    </LayerHost>,
  ),
);

test('back closes the dialog, then the sheet, then asks before dropping what was typed', async () => {
  await press('Open sheet');
  await press('Ask');
  await screen.findByText('Remove it?');

  await pressBack();
  expect([inTree('Remove it?'), inTree('Options')]).toEqual([false, true]);
  await pressBack();
  expect([inTree('Options'), inTree('Discard your changes?')]).toEqual([false, false]);
  await pressBack();
  expect(inTree('Discard your changes?')).toBe(true);
  await pressBack();
  expect([inTree('Discard your changes?'), inTree('Open sheet')]).toEqual([false, true]);
  await pressBack();
  await press('Discard');
  expect(inTree('Open sheet')).toBe(false);
});

test('a sheet on a covered screen does not swallow the press', async () => {
  await press('Open sheet');
  await press('Go on');
  await screen.findByText('Further on');
  await pressBack();
  expect([inTree('Further on'), inTree('Options')]).toEqual([false, true]);
});
