import { dequal } from 'dequal';
import { covers, type Doc } from './doc';
import { versionsOf, type Version } from './versions';

const hasSeen = (later: Version, earlier: Version): boolean =>
  later.writer === earlier.writer ? later.stamp > earlier.stamp : covers(later.seen, earlier);

/**
 * For each property in conflict, its differing versions that no other version has seen, the
 * winner first. Writing the property again settles it.
 */
export function conflictsOf(doc: Doc): Version[][] {
  return Array.from(versionsOf(doc.edits).values(), (versions) =>
    versions
      .filter((version) => !versions.some((other) => hasSeen(other, version)))
      .reverse()
      .filter(
        ({ value }, index, unseen) =>
          unseen.findIndex((other) => dequal(other.value, value)) === index,
      ),
  ).filter((rivals) => rivals.length > 1);
}
