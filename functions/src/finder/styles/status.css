@import './base.css';
@import './controls.css';

h2 {
  font-size: min(1.5rem, 10vw);
}
.summary {
  padding: 24px 8px;
  text-align: center;
  text-wrap: balance;
}
.summary svg {
  display: block;
  width: 96px;
  height: 96px;
  margin: 0 auto 16px;
  padding: 24px;
  border-radius: 50%;
  background: var(--primaryContainer);
  color: var(--primary);
}
.success svg {
  background: var(--successContainer);
  color: var(--success);
}
.warning svg {
  background: var(--warningContainer);
  color: var(--warning);
}
.summary p,
.intro p {
  margin-top: 4px;
  color: var(--onSurfaceVariant);
  font-size: 1.125rem;
}
.intro {
  margin-bottom: 16px;
}
label {
  display: block;
  margin-bottom: 8px;
  font-weight: 700;
}
#hint {
  color: var(--hint);
}
form .button {
  margin-top: 16px;
}
#code,
.code {
  font-family: monospace;
  letter-spacing: 2px;
  text-transform: uppercase;
}
.code {
  margin-top: 16px;
  padding: 16px;
  border: 2px dashed var(--outline);
  border-radius: 16px;
  font-size: min(1.75rem, 11vw);
  font-weight: 700;
  text-align: center;
}
ol {
  padding: 8px 16px 8px calc(16px + 1.4em);
  border-radius: 16px;
  background: var(--surfaceVariant);
  font-size: 1.125rem;
}
li {
  margin: 8px 0;
}
li::marker {
  color: var(--primary);
  font-weight: 700;
}
.hint {
  display: flex;
  margin: 16px 4px 0;
  color: var(--onSurfaceVariant);
}
.hint svg {
  height: 1.5rem;
  margin-right: 12px;
  color: var(--primary);
}
.link {
  display: block;
  margin-top: 8px;
  padding: 12px;
  font-weight: 700;
  text-align: center;
}
