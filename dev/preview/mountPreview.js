import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { loadFonts } from './loadFonts';

const MAX_PHONE_WIDTH = 600;

// An iframe has its own viewport, so `Dimensions` reports the phone's size inside it.
function showPhoneFrame() {
  const frame = document.createElement('iframe');
  frame.title = 'Porchlight on a phone';
  frame.src = window.location.href;
  document.body.classList.add('framed');
  document.body.append(frame);
}

/**
 * Renders `Component` in the whole window at phone widths, and in a phone-size frame otherwise.
 * `createProps` is called only in the window that renders the component.
 */
export async function mountPreview(Component, createProps) {
  if (window.innerWidth > MAX_PHONE_WIDTH) {
    showPhoneFrame();
    return;
  }
  await loadFonts();
  AppRegistry.registerComponent(appName, () => Component);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: await createProps(),
  });
}
