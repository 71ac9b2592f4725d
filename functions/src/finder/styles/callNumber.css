@import './status.css';

.card {
  margin-bottom: 12px;
  padding: 20px 12px;
  border-radius: 16px;
  background: var(--surfaceVariant);
  text-align: center;
}
.card h2 {
  color: var(--onSurfaceVariant);
  font: inherit;
}
#number {
  color: var(--primary);
  /* The first size is for browsers without `min()`. */
  font-size: 2rem;
  font-size: min(2rem, 11vw);
  line-height: 1.25;
  margin: 4px 0 8px;
  font-weight: 700;
  user-select: all;
}
.chip {
  display: inline-flex;
  align-items: center;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--primaryContainer);
  color: var(--primary);
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}
.chip svg {
  width: 18px;
  margin-right: 6px;
}
#active .filled {
  min-height: 72px;
  font-size: 1.25rem;
}
