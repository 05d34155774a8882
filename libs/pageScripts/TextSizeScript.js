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

    const scalePage = () => {
      const stateKey = Symbol.for('textSize');
      window[stateKey]?.controller.abort();
      window[stateKey]?.styleSheet.replaceSync('');
      if (percentage === ${DEFAULT_TEXT_SIZE_PERCENTAGE}) return;
      const styleSheet = window[stateKey]?.styleSheet ?? addStyleSheet();
      const controller = new AbortController();
      window[stateKey] = { styleSheet, controller };
      styleSheet.replaceSync('* { -webkit-text-size-adjust: ' + percentage + '% !important; }');

      const zoomIfUnadjusted = () => {
        if (measureText('200%') !== measureText('100%')) return;
        styleSheet.replaceSync(':root { zoom: ' + percentage + '% !important; }');
      };
      if (document.readyState !== 'loading') zoomIfUnadjusted();
      else addEventListener('DOMContentLoaded', zoomIfUnadjusted, { signal: controller.signal });
    };

    // At commit, the root element may not have been parsed yet.
    const scaleDocument = () => {
      const root = document.documentElement;
      if (!root) return;
      observer.disconnect();
      if (!root.hasAttribute('${READER_ATTRIBUTE}')) scalePage();
      else root.style.setProperty('${TEXT_SCALE_PROPERTY}', percentage / 100);
    };
    const observer = new MutationObserver(scaleDocument);
    observer.observe(document, { childList: true });
    scaleDocument();
  `);
}
