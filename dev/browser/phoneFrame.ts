const FRAME_CSS = `
  @media (min-width: 600px) {
    body { display: flex; align-items: center; justify-content: center; background: #cfd8e8; }
    #root { flex: none; width: 390px; max-height: 844px; overflow: hidden; border-radius: 32px; }
  }
`;

/** Confines the app to a phone's size in a desktop browser window. */
export function applyPhoneFrame(): void {
  const style = document.createElement('style');
  style.textContent = FRAME_CSS;
  document.head.append(style);
}
