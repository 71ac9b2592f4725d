@import './status.css';

main {
  display: flex;
  flex-direction: column;
}
.summary {
  padding: 8px 8px 16px;
}
/* The sentence announces a reply, so the reply replaces it. */
main:has(#reply:not([hidden])) .summary p {
  display: none;
}
.conversation {
  display: flex;
  flex: 1;
  flex-direction: column;
  margin-bottom: 24px;
}
#sent,
#reply {
  max-width: 88%;
  padding: 12px 16px;
}
#sent {
  align-self: flex-end;
  border-radius: 16px 16px 4px;
  background: var(--primary);
  color: var(--onPrimary);
  font-size: 1.125rem;
  white-space: pre-wrap;
}
#reply {
  align-self: flex-start;
  margin-top: 12px;
  border-radius: 16px 16px 16px 4px;
  background: var(--surfaceVariant);
  color: var(--onSurfaceVariant);
}
#replyText {
  display: block;
  color: var(--onSurface);
  font-size: 1.125rem;
}
.location {
  display: flex;
  align-items: center;
  align-self: flex-end;
  margin-top: 4px;
  color: var(--onSurfaceVariant);
}
.location svg {
  width: 18px;
  margin-right: 4px;
}
.link {
  margin: 0;
}
