.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 60px;
  margin-bottom: 8px;
  padding: 8px 16px;
  border: 2px solid;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 1.125rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.7;
}
.button svg {
  margin-right: 8px;
}
.filled {
  border-color: transparent;
  background: var(--primary);
  color: var(--onPrimary);
}
.field {
  display: block;
  width: 100%;
  min-height: 60px;
  margin-bottom: 8px;
  padding: 12px 16px;
  border: 2px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: min(1.25rem, 8.5vw);
}
.field:focus {
  border-color: var(--primary);
  outline: 1px solid var(--primary);
}
.field[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}
.error {
  margin-bottom: 8px;
  color: var(--error);
  font-weight: 700;
}
.notice {
  display: flex;
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warningContainer);
  color: var(--warning);
}
.notice svg {
  height: 1.5rem;
  margin-right: 12px;
}
.notice b {
  display: block;
}
