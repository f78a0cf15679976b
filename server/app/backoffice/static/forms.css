.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding-inline: 24px;
  border: 1px solid transparent;
  border-radius: 14px;
  background: var(--primary);
  color: var(--surface);
  font-size: 1rem;
  font-weight: 600;
}
.button.gold { background: var(--accent); color: var(--navy); }
.button.outline { border-color: var(--field-border); background: var(--surface); color: var(--primary); }
.button.destructive { background: var(--danger); }

.icon-button { display: grid; flex: none; place-items: center; width: 48px; height: 48px; padding: 0; border: 0; border-radius: 50%; background: var(--primary); color: var(--surface); }
:is(.button, .icon-button):hover { filter: brightness(0.95); text-decoration: none; }
:is(.button, .icon-button):active { filter: brightness(0.85); }

.field { display: flex; flex-direction: column; gap: 4px; }
.field label { font-weight: 500; }
.field :is(input, textarea) { width: 100%; padding: 12px 14px; border: 1px solid var(--field-border); border-radius: 12px; background: var(--surface); font-size: 1rem; outline-offset: -1px; }
.field textarea { resize: vertical; }
.field [aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
.field-error { display: flex; gap: 4px; color: var(--danger); font-weight: 500; }

.choices { display: grid; gap: 8px; min-width: 0; padding: 0; border: 0; }
.choice { display: flex; align-items: center; gap: 12px; padding: 10px 14px; border: 1px solid var(--border); border-radius: 12px; cursor: pointer; }
.choice input { flex: none; width: 20px; height: 20px; accent-color: var(--tone); }
.choice:hover { border-color: var(--tone); }
.choice:has(:checked) { border-color: var(--tone); background: var(--tint); color: var(--tone); }

form:has([value="record_failure"]:checked) .payment-fields { display: none; }

@container (width > 620px) {
  form > .button { align-self: flex-start; min-width: 200px; }
  .field [inputmode="numeric"] { max-width: 200px; }
}
