import { DEFAULT_TEXT_SIZE_PERCENTAGE } from '../../constants/SettingOptions';
import { READER_ATTRIBUTE, TEXT_SCALE_PROPERTY } from '../format/ReaderStyles';
import { wrapScript } from './ScriptWrapper';

/**
 * Sets the text size of a page or of the Reader document. text-size-adjust enlarges only the text,
 * but engines honor it only in their mobile mode; where it has no effect, the page is zoomed.
 */
export function buildTextSizeScript(percentage) {
  return wrapScript(`
    const percentage = ${Number(percentage) || DEFAULT_TEXT_SIZE_PERCENTAGE};
    if (document.documentElement?.hasAttribute('${READER_ATTRIBUTE}')) {
      document.documentElement.style.setProperty('${TEXT_SCALE_PROPERTY}', percentage / 100);
      return;
    }

    const stateKey = Symbol.for('textSize');
    window[stateKey]?.controller.abort();
    window[stateKey]?.styleSheet.replaceSync('');
    if (percentage === ${DEFAULT_TEXT_SIZE_PERCENTAGE}) return;
    const styleSheet = window[stateKey]?.styleSheet ?? addStyleSheet();
    const controller = new AbortController();
    window[stateKey] = { styleSheet, controller };
    styleSheet.replaceSync('* { -webkit-text-size-adjust: ' + percentage + '% !important; }');

    const measureText = (textSizeAdjust) => {
      const probe = document.createElement('div');
      probe.style.cssText = 'all: initial; position: absolute; font-size: 16px';
      probe.style.setProperty('-webkit-text-size-adjust', textSizeAdjust, 'important');
      probe.textContent = 'M';
      document.documentElement.append(probe);
      const width = probe.offsetWidth;
      probe.remove();
      return width;
    };
    const zoomIfUnadjusted = () => {
      if (measureText('200%') !== measureText('100%')) return;
      styleSheet.replaceSync(':root { zoom: ' + percentage + '% !important; }');
    };
    if (document.readyState !== 'loading') zoomIfUnadjusted();
    else addEventListener('DOMContentLoaded', zoomIfUnadjusted, { signal: controller.signal });
  `);
}
