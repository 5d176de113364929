import { SaxesParser } from 'saxes';
import type { PickedFile } from '../../platform/FileAccess';
import type { Checkpoint } from '../checkpoint';
import { FileError } from '../FileError';
import { forEachTextChunk } from '../fileReading';

const MAX_DEPTH = 32;

/** The text of each leaf element or attribute, by local name. */
export type TcxValues = Partial<Record<string, string>>;

export interface TcxLap {
  values: TcxValues;
  points: TcxValues[];
}

export interface TcxActivity {
  values: TcxValues;
  laps: TcxLap[];
}

/** `Value` and `Name` say nothing by themselves, so they are stored under their parent's name. */
function isGenericElement(name: string): boolean {
  return name === 'Value' || name === 'Name';
}

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/**
 * Collects the activities of a TCX file. Elements are matched by local name and in any order,
 * because the Logbook's files are not schema-valid and their namespaces vary.
 */
export async function readTcxActivities(
  file: PickedFile,
  checkpoint: Checkpoint,
): Promise<TcxActivity[]> {
  const activities: TcxActivity[] = [];
  // For each open element, its name and the activity, lap or point that it belongs to.
  const names: string[] = [];
  const owners: TcxValues[] = [];
  let activity: TcxActivity | null = null;
  let lap: TcxLap | null = null;
  let text = '';

  /** Returns the values of the activity, lap or point that the element starts, if it starts one. */
  function startOwner(name: string, attributes: Record<string, string>): TcxValues | null {
    if (name === 'Trackpoint' && lap && names.includes('Lap')) {
      const point = {};
      lap.points.push(point);
      return point;
    }
    if (name === 'Lap' && activity && names.at(-1) === 'Activity') {
      lap = { values: { StartTime: attributes.StartTime?.trim() }, points: [] };
      activity.laps.push(lap);
      return lap.values;
    }
    if (name === 'Activity') {
      activity = { values: { Sport: attributes.Sport }, laps: [] };
      lap = null;
      activities.push(activity);
      return activity.values;
    }
    return null;
  }

  function appendText(content: string): void {
    text += content;
  }

  const parser = new SaxesParser();
  parser.on('error', error => {
    throw new FileError('damaged', `The XML is not well-formed: ${error.message}`);
  });
  parser.on('doctype', doctype => {
    if (doctype.includes('<!ENTITY')) {
      throw new FileError('entityDeclaration', 'The XML declares entities');
    }
  });
  parser.on('opentag', tag => {
    const name = getLocalName(tag.name);
    if (names.length === 0 && name !== 'TrainingCenterDatabase') {
      throw new FileError('unknownFormat', 'The root element is not TrainingCenterDatabase');
    }
    if (names.length >= MAX_DEPTH) {
      throw new FileError('damaged', `The XML is nested more than ${MAX_DEPTH} elements deep`);
    }
    owners.push(startOwner(name, tag.attributes) ?? owners[owners.length - 1] ?? {});
    names.push(name);
    text = '';
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const name = names.pop() ?? '';
    const owner = owners.pop() ?? {};
    const value = text.trim();
    if (value !== '') {
      owner[isGenericElement(name) ? names[names.length - 1] : name] = value;
    }
    text = '';
  });

  let isFirstChunk = true;
  await forEachTextChunk(file, checkpoint, chunk => {
    // Strava's files have spaces before the XML declaration, which XML forbids.
    parser.write(isFirstChunk ? chunk.trimStart() : chunk);
    isFirstChunk = false;
  });
  parser.close();
  return activities;
}
