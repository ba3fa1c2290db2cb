import { useState } from 'react';
import { LOG_VISIT_LINK } from '../../../src/domain/logVisitLink';
import { PLACE_STATUSES, type PlaceStatus } from '../../../src/domain/place';
import { WidgetCard } from '../WidgetCard';
import { CommandButton, Field, Section, SelectField } from './fields';
import { runOnPhone } from './phoneFrame';
import { SAMPLE_LIST_LINK } from './sampleListLink';

const SAMPLE_SHARED_TEXT =
  'Pierrot Noodle Bar\nhttps://maps.apple.com/?ll=41.9107,-87.6712';

export function ShortcutsSection() {
  const [linkUrl, setLinkUrl] = useState(SAMPLE_LIST_LINK);
  return (
    <Section title="Widget, voice and links">
      <div className="widget-row">
        <WidgetCard
          onPress={() => runOnPhone(phone => phone.openLink(LOG_VISIT_LINK))}
        />
        <div>
          <CommandButton
            label="Say “Log a visit”"
            command={phone => phone.openLink(LOG_VISIT_LINK)}
          />
          <p>Quit the app first to try a cold start.</p>
        </div>
      </div>
      <div className="commands">
        <input
          aria-label="Link"
          value={linkUrl}
          onChange={event => setLinkUrl(event.target.value)}
        />
        <CommandButton
          label="Open link"
          command={phone => phone.openLink(linkUrl)}
        />
      </div>
    </Section>
  );
}

export function ShareInSection() {
  const [text, setText] = useState(SAMPLE_SHARED_TEXT);
  const [name, setName] = useState('');
  const [note, setNote] = useState('');
  const [status, setStatus] = useState<PlaceStatus>('want');
  return (
    <Section title="Share from a maps app">
      <textarea
        aria-label="Shared text"
        rows={3}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <Field label="Name">
        <input
          placeholder="From the shared text"
          value={name}
          onChange={event => setName(event.target.value)}
        />
      </Field>
      <Field label="Note">
        <input value={note} onChange={event => setNote(event.target.value)} />
      </Field>
      <SelectField
        label="Status"
        options={PLACE_STATUSES}
        value={status}
        onChange={setStatus}
      />
      <CommandButton
        label="Share to Platemark"
        command={phone => phone.sharePlace({ text, name, note, status })}
      />
    </Section>
  );
}
