import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { PhotoCarousel } from './PhotoCarousel';

jest.useFakeTimers();
// The library passes its hooks dependencies, which Reanimated warns of at each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const finishMoving = () => act(() => jest.advanceTimersByTimeAsync(2000));
const press = name => fireEvent.press(screen.getByRole('button', { name }));

function isInFrame(element) {
  const style = element.props.jestAnimatedStyle?.value;
  return style?.transform ? Math.abs(style.transform[0].translateX) === 0 : isInFrame(element.parent);
}

test('Previous goes back, even straight after Next', async () => {
  await render(
    <GestureHandlerRootView>
      <PhotoCarousel
        name="Red velvet"
        photoIds={['photo']}
        drawing={<View testID="drawing" />}
        drawingVersion=""
      />
    </GestureHandlerRootView>,
  );
  const layout = { width: 390, height: 216 };
  await fireEvent(screen.getByTestId('carousel-content-container'), 'layout', { nativeEvent: { layout } });
  await finishMoving();
  const drawing = () => screen.getByTestId('drawing', { includeHiddenElements: true });

  await press('Next picture');
  await press('Previous picture');
  await finishMoving();
  expect(screen.getByText('1 / 2')).toBeTruthy();
  expect(isInFrame(drawing())).toBe(false);

  await press('Next picture');
  await finishMoving();
  expect(isInFrame(drawing())).toBe(true);

  await press('Previous picture');
  await finishMoving();
  expect(screen.getByText('1 / 2')).toBeTruthy();
  expect(isInFrame(drawing())).toBe(false);
});
