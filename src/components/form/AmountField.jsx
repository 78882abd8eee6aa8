import { Platform } from 'react-native';

import { TextField } from './TextField';
import { Text } from '../Text';

// The decimal pad has no minus key on iOS, and accepts no sign on Android.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** The value is the text as typed. Read it with `parseAmountInput`. */
export function AmountField({ currency, canBeNegative = false, ...fieldProps }) {
  return (
    <TextField
      keyboardType={canBeNegative ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoCorrect={false}
      trailing={
        Boolean(currency) && (
          <Text color="muted" className="pr-3.5">
            {currency}
          </Text>
        )
      }
      {...fieldProps}
    />
  );
}
