/* react-native-web's name for the system font. Inter is the closest free match for San Francisco. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: local('Inter Regular'), local('Inter-Regular'), local('Inter');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 500;
  src: local('Inter Medium'), local('Inter-Medium');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 600;
  src: local('Inter SemiBold'), local('Inter-SemiBold');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 700;
  src: local('Inter Bold'), local('Inter-Bold');
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 800;
  src: local('Inter ExtraBold'), local('Inter-ExtraBold');
}

.preview {
  --panel: #f2f2f5;
  --control: #fff;
  --keyboard: #d2d5db;
  --text: #111114;
  --line: #8884;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 48px;
  align-items: safe center;
  justify-content: safe center;
  color: var(--text);
  font:
    15px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
}
.preview[data-bezel='true'] {
  padding: 20px;
  overflow: auto;
  background: #e9e9ee;
}
@media (prefers-color-scheme: dark) {
  .preview {
    --panel: #2c2c2e;
    --control: #5c5c60;
    --keyboard: #2b2b2d;
    --text: #fff;
  }
  .preview[data-bezel='true'] {
    background: #3a3a40;
  }
}
[data-label]::before {
  content: attr(data-label);
}

.phone {
  position: relative;
  flex: none;
  overflow: clip;
  contain: paint;
  background: #000;
}
[data-bezel='true'] .phone {
  border-radius: 54px;
  box-shadow:
    0 0 0 6px #17171c,
    0 18px 50px #0004;
}
[data-bezel='true'] .phone[data-home-button='true'] {
  border-radius: 8px;
}
.phone-app {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  isolation: isolate;
  user-select: none;
}
.phone * {
  scrollbar-width: none;
}
.phone input,
.phone textarea {
  outline: none;
}
/* react-native-web draws a Material switch, as track, thumb and input, with inline styles. */
.phone-app :has(> input[role='switch']) {
  justify-content: center;
  width: 51px !important;
  height: 31px !important;
}
.phone-app :has(> input[role='switch']) > :nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}
.phone-app :has(> input[role='switch']) > :nth-child(2) {
  inset-inline-start: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background: #fff !important;
}
.phone-app :has(> input[role='switch']:checked) > :nth-child(2) {
  inset-inline-start: 22px;
}
/* react-native-web ignores ellipsizeMode="head". Left-to-right marks keep the character order. */
[data-testid='host'] {
  direction: rtl;
  &::before,
  &::after {
    content: '\200e';
  }
}
/* In react-native-web a disabled button's children take the pointer, even inside a hidden view. */
.phone-app [aria-hidden='true'] [aria-disabled='true'] > * {
  pointer-events: none;
}
.web-view {
  position: absolute;
  inset: 0;
  overflow: hidden;
  outline: none;
  touch-action: none;
}
.web-view img {
  display: block;
  pointer-events: none;
}

.system-bars {
  position: absolute;
  inset: 0;
  color: #000;
  pointer-events: none;
}
.system-bars.light-content {
  color: #fff;
}
.status-bar {
  display: flex;
  gap: 110px;
  font-size: 17px;
  font-weight: 600;
}
.status-bar > span {
  display: flex;
  flex: 1;
  gap: 4px;
  align-items: center;
  justify-content: center;
}
.status-bar [dir] {
  color: inherit;
}
[data-home-button='true'] .status-bar {
  justify-content: space-between;
  padding: 0 8px;
  font-size: 12px;
}
[data-home-button='true'] .status-bar > span {
  flex: none;
}
.dynamic-island {
  position: absolute;
  top: 11px;
  left: calc(50% - 63px);
  width: 126px;
  height: 37px;
  border-radius: 19px;
  background: #000;
}
[data-landscape='true'] .dynamic-island {
  top: calc(50% - 63px);
  left: 11px;
  width: 37px;
  height: 126px;
}
.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 70px);
  width: 140px;
  height: 5px;
  border-radius: 3px;
  backdrop-filter: grayscale(1) invert(1) contrast(9);
}

.keyboard {
  position: absolute;
  inset: auto 0 0;
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 11px;
  justify-content: center;
  padding: 8px 3px 34px;
  background: var(--keyboard);
  user-select: none;
}
[data-home-button='true'] .keyboard {
  padding-bottom: 4px;
}
.keyboard div {
  display: flex;
  flex: 0 1 44px;
  gap: 6px;
  justify-content: center;
}
.keyboard span {
  display: grid;
  flex: 0 1 calc(10% - 6px);
  place-items: center;
  border-radius: 6px;
  background: var(--control);
  box-shadow: 0 1px #0005;
  font-size: 22px;
}
.keyboard [data-label='space'] {
  flex: 5;
  font-size: 16px;
}
.keyboard [data-label='return'] {
  flex: 2;
  background: #007aff;
  color: #fff;
  font-size: 16px;
}

.system-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #0005;
}
.system-dialog {
  box-sizing: border-box;
  width: 280px;
  max-height: 80%;
  padding: 20px 16px 12px;
  overflow: auto;
  border-radius: 20px;
  background: var(--panel);
  text-align: center;
  overflow-wrap: anywhere;
}
.system-sheet {
  align-self: end;
  width: 100%;
  padding-bottom: 40px;
  border-radius: 20px 20px 0 0;
}
.system-dialog img {
  width: 60px;
  margin-bottom: 10px;
  border-radius: 14px;
}
.system-dialog h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}
.system-dialog p {
  margin: 6px 0 0;
  font-size: 13px;
}
.system-dialog input,
.find-bar input {
  box-sizing: border-box;
  width: 100%;
  min-width: 0;
  padding: 8px;
  border: 0;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
}
.system-dialog input {
  margin-top: 10px;
}
.system-dialog footer {
  display: flex;
  flex-direction: row-reverse;
  margin-top: 16px;
  padding-top: 8px;
  border-top: 1px solid var(--line);
}
.system-dialog button,
.find-bar button {
  flex: 1;
  padding: 8px;
  border: 0;
  background: none;
  color: #0a7aff;
  font: inherit;
  font-size: 17px;
}
.find-bar {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  gap: 4px;
  padding: 8px 8px 34px;
  background: var(--panel);
}

.device-controls,
.device-controls form {
  display: grid;
  gap: 10px;
}

.device-controls {
  padding: 18px;
  border-radius: 20px;
  background: var(--panel);
}
.device-controls label {
  display: flex;
  gap: 6px;
  align-items: center;
}
.device-controls button,
.device-controls [type='url'] {
  padding: 10px 14px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font: inherit;
}
