.inbox {
  display: flex;
  height: 720px;
  padding: 0;
  overflow: hidden;
}
.mailbox {
  flex: 1 1 300px;
  padding: 20px 12px;
  overflow-y: auto;
}
.mailbox h2 {
  padding: 0 8px;
}
.email {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 8px;
  width: 100%;
  margin-bottom: 2px;
  padding: 10px 8px;
  border-radius: 12px;
  text-align: left;
}
.email strong {
  grid-column: 1 / -1;
  font-size: 14px;
}
.email > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.email[aria-current='true'] {
  background: var(--accent-tint);
  color: var(--accent);
}
.message {
  display: flex;
  flex: 4 1 600px;
  flex-direction: column;
  border-left: 1px solid var(--border);
}
.message-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 14px 20px;
  border-bottom: 1px solid var(--border);
  overflow-wrap: anywhere;
}
.message-header fieldset {
  flex: none;
}
.message iframe,
.message pre {
  flex: 1;
  border: 0;
}
.message pre {
  padding: 20px;
  overflow-y: auto;
  font-size: 13px;
  white-space: pre-wrap;
}
.message:has([value='html']:checked) pre,
.message:has([value='text']:checked) iframe {
  display: none;
}

@media (max-width: 700px) {
  .inbox {
    flex-direction: column;
    height: auto;
  }
  .mailbox {
    flex: none;
    max-height: 260px;
  }
  .message {
    border-top: 1px solid var(--border);
    border-left: 0;
  }
  .message-header {
    flex-wrap: wrap;
  }
}
