import { render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { Field } from '../../fields/Field';
import { FormScrollView } from '../FormScrollView';

const VIEWPORT_HEIGHT = 500;
const FIELD_HEIGHT = 68;

function Form({ submitCount, invalidTops }) {
  return (
    <FormScrollView submitCount={submitCount}>
      {[100, 900, 1200].map((top) => (
        <Field
          key={top}
          label="Source"
          error={invalidTops.includes(top) ? 'Choose one.' : undefined}
          containerStyle={{ top }}
        >
          {null}
        </Field>
      ))}
    </FormScrollView>
  );
}

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  ScrollView.prototype.getNativeScrollRef.mockReturnValue({
    measureInWindow: (callback) => callback(0, 0, 390, VIEWPORT_HEIGHT),
  });
  View.prototype.measureInWindow.mockImplementation(function (callback) {
    callback(0, this.props.style.at(-1).top, 390, FIELD_HEIGHT);
  });
  render(<Form submitCount={0} invalidTops={[]} />);
});

test('a submit scrolls to the first invalid field', () => {
  screen.rerender(<Form submitCount={1} invalidTops={[900, 1200]} />);
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 500 }]]);
});

test('a repeated submit scrolls to a field that is still invalid', () => {
  screen.rerender(<Form submitCount={1} invalidTops={[900]} />);
  screen.rerender(<Form submitCount={2} invalidTops={[900]} />);
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledTimes(2);
});

test('an error that appears without a submit does not scroll', () => {
  screen.rerender(<Form submitCount={0} invalidTops={[900]} />);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
