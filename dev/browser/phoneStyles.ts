const PHONE_CSS = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  @media (min-width: 600px) {
    body { display: flex; align-items: center; justify-content: center; background: #cfd8e8; }
    #root { flex: none; width: 390px; max-height: 844px; overflow: hidden; border-radius: 32px; }
  }
`;

/** Makes text fields look and grow as on a phone, and confines a desktop window to a phone's size. */
export function applyPhoneStyles(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_CSS;
  document.head.append(style);
}
