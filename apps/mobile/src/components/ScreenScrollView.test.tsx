import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { FakeSafeAreaProvider } from '../../dev/fakes/FakeSafeAreaProvider';
import { ScreenScrollView } from './ScreenScrollView';

const Stack = createStackNavigator();

/** Focuses a 50 pt field at `fieldTop`, shrinks the view to 300 pt, and returns its `scrollTo` mock. */
function openKeyboard({ fieldTop }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(16, fieldTop, 358, 50),
  });
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Form">{() => <ScreenScrollView />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: FakeSafeAreaProvider },
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.getNativeScrollRef.mockReturnValue({});
  scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollView.instance.scrollTo;
}

it('scrolls a covered field to 32 pt above the keyboard on iOS', () => {
  const scrollTo = openKeyboard({ fieldTop: 400 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 182 });
});

it('does not scroll when the focused field stays visible', () => {
  const scrollTo = openKeyboard({ fieldTop: 100 });

  expect(scrollTo).not.toHaveBeenCalled();
});
