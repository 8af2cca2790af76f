import { render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { pressButton } from '../../test/actions';
import { useAppServer } from '../../test/appServer';
import { renderApp } from '../../test/renderApp';
import { Skeleton } from '../design-system/components/Skeleton';

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

useAppServer();

afterEach(() => jest.useRealTimers());

it.each([
  [false, 'forHorizontalIOS'],
  [true, 'forFadeFromCenter'],
])('with reduced motion %s, opens a screen with %s', async (isReduced, expectedName) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);
  renderApp();

  await pressButton('Terms');

  const card = screen.UNSAFE_root.findAll(node => 'styleInterpolator' in node.props).at(-1);
  expect(card.props.styleInterpolator.name).toBe(expectedName);
});

it.each([
  [false, 0.55],
  [true, 1],
])(
  'with reduced motion %s, a skeleton has opacity %d after 900 ms',
  (isReduced, expectedOpacity) => {
    jest.mocked(useReducedMotion).mockReturnValue(isReduced);
    jest.useFakeTimers();
    render(<Skeleton />);

    jest.advanceTimersByTime(900);

    expect(getAnimatedStyle(screen.getByRole('progressbar')).opacity).toBeCloseTo(expectedOpacity);
  },
);
