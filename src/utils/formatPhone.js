const EXTENSION_PATTERN = /\s*(?:extension|ext\.?|x|#)\s*(\d+)\s*$/i;
const US_NUMBER_PATTERN = /^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/;
const EMBEDDED_US_NUMBER_PATTERN = /\b\d{3}\W{0,3}\d{3}\W{0,3}\d{4}\b/;
const INTERNATIONAL_PATTERN = /^\+[^1]/;

function parsePhone(phone) {
  return {
    number: phone.replace(EXTENSION_PATTERN, '').replace(/[^\d+]/g, ''),
    extension: phone.match(EXTENSION_PATTERN)?.[1],
  };
}

/** "(555) 201-0134 ext. 12". Text that is not a US number is returned unchanged. */
export function formatPhone(phone) {
  const { number, extension } = parsePhone(phone);
  if (
    !US_NUMBER_PATTERN.test(number) ||
    /[a-z]/i.test(phone.replace(EXTENSION_PATTERN, ''))
  ) {
    return phone;
  }
  const formattedNumber = number.replace(US_NUMBER_PATTERN, '($1) $2-$3');
  return extension ? `${formattedNumber} ext. ${extension}` : formattedNumber;
}

/**
 * A `tel:` URL. The comma makes the dialer pause before the extension. Text with other digits, such as
 * a second number or a room, gives its first US number.
 */
export function formatPhoneUrl(phone) {
  const { number, extension } = parsePhone(phone);
  const isSingleNumber =
    US_NUMBER_PATTERN.test(number) || INTERNATIONAL_PATTERN.test(number);
  const [firstNumber] = phone.match(EMBEDDED_US_NUMBER_PATTERN) ?? [];
  if (!isSingleNumber && firstNumber) {
    return `tel:${parsePhone(firstNumber).number}`;
  }
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}
