import { render, screen } from '@testing-library/react-native';

import { CompactText, Text } from '../../../src/components/common';
import { COMPACT_MAX_FONT_SCALE } from '../../../src/theme';

test('limits the scale of the text inside it', () => {
  render(
    <CompactText>
      <Text>Referral</Text>
    </CompactText>,
  );

  expect(screen.getByText('Referral')).toHaveProp(
    'maxFontSizeMultiplier',
    COMPACT_MAX_FONT_SCALE,
  );
});

test('other text scales without a limit', () => {
  render(<Text>Referral</Text>);

  expect(
    screen.getByText('Referral').props.maxFontSizeMultiplier,
  ).toBeUndefined();
});
