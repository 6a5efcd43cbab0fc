/** `name` completes a sentence such as "Unlock with …". */
export const BIOMETRIC_METHODS = {
  faceId: { name: 'Face ID', icon: 'face-recognition' },
  touchId: { name: 'Touch ID', icon: 'fingerprint' },
  biometrics: { name: 'fingerprint or face', icon: 'fingerprint' },
  passcode: { name: 'your passcode', icon: 'dialpad' },
};
