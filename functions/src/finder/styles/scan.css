@import './base.css';
@import './controls.css';

h2 {
  margin: 16px 0 8px;
  font-size: 1.125rem;
}
#location {
  display: flex;
  align-items: center;
  min-height: 48px;
  margin: -8px 0 4px;
  padding: 8px 0;
}
#location input {
  flex: none;
  width: 24px;
  height: 24px;
  margin-right: 12px;
  accent-color: var(--primary);
}
#noLocation {
  color: var(--warning);
}
/* The status replaces the label, so that the presets do not move during a tap. */
#noLocation:not([hidden]) + span {
  display: none;
}
.preset {
  justify-content: space-between;
  border-color: transparent;
  background: var(--primaryContainer);
  text-align: left;
}
.preset svg {
  margin: 0 0 0 8px;
}
.caption {
  display: flex;
  margin: 16px 0 8px;
}
.caption label {
  flex: 1;
  font-weight: 700;
}
#message {
  resize: vertical;
}
#counter {
  margin: 0;
}
#sending {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  padding: 24px;
  background: var(--brand);
  color: var(--onBrand);
  font-size: 1.25rem;
  font-weight: 700;
  text-align: center;
}
