/* Running text: headings, paragraphs and lists. */
@import './status.css';

main {
  padding: 24px;
  font-size: 1.125rem;
}
h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
}
h3,
dt {
  margin-top: 16px;
  font-size: inherit;
  font-weight: 700;
}
main > p,
section > p {
  margin-top: 8px;
}
dd {
  color: var(--onSurfaceVariant);
}
ul {
  padding-left: 24px;
}
.summary {
  padding: 0 0 16px;
}
details {
  margin-top: 8px;
  padding: 0 16px;
  border: 1px solid var(--outlineVariant);
  border-radius: 16px;
}
summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 0;
  color: var(--primary);
  font-weight: 700;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
summary svg {
  margin-left: 12px;
}
[open] summary svg {
  transform: scaleY(-1);
}
details dl {
  margin: -16px 0 16px;
}
dd {
  font-size: 1rem;
}
dd + dd {
  margin-top: 4px;
  color: var(--onSurface);
}
.button {
  margin-top: 16px;
}
