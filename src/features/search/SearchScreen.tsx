import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Platform, type TextInputKeyPressEvent } from 'react-native';
import { useOpen } from '../../state/navigation';
import { useFindings } from '../../state/search';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Body, Screen, Toolbar } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { useTheme } from '../../ui/theme';
import { useCopyResult } from './copy-result';
import { IndexProgress } from './IndexProgress';
import { useQueryInput } from './query-input';
import { resultOfHit, type Result } from './result';
import { ResultList } from './ResultList';
import { useResults } from './results';
import { ResultStatus } from './ResultStatus';

const IN_BROWSER = Platform.OS === 'web';
const STEPS: Readonly<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

export function SearchScreen(): ReactNode {
  const { t } = useLingui();
  const { wide } = useTheme();
  const input = useQueryInput();
  const [typed, setTyped] = useState('');
  const [focused, setFocused] = useState(false);
  // By key, so that it stays on its row when a copy or a sync reorders them.
  const [reachedKey, setReachedKey] = useState<string>();
  const [findings, retry] = useFindings();
  const results = useResults(typed, findings);
  const { rows, kind } = results;
  const open = useOpen();
  const copy = useCopyResult();
  const show = useCallback(
    ({ id }: Result) => {
      if (!IN_BROWSER) Keyboard.dismiss();
      open('Note', { id });
    },
    [open],
  );

  const change = (text: string): void => {
    setTyped(text);
    setReachedKey(undefined);
    // The buttons that clear the query are about to go.
    if (text === '') input.current?.focus();
  };

  const place = rows.findIndex(({ key }) => key === reachedKey);
  const reached = place < 0 ? undefined : place;
  const active = IN_BROWSER && focused ? (reached ?? (wide ? 0 : undefined)) : undefined;

  const onKey = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    const step = STEPS[key];
    if (isComposing) return;
    if (step) setReachedKey((rows[(active ?? -1) + step] ?? rows[active ?? 0])?.key);
    else if (key === 'Escape' && typed !== '') change('');
    else if (key === 'Enter') {
      // A fast typist's Enter can arrive before the rows for the last letter.
      const behind = results.query !== typed;
      const [row] = behind ? findings.search(typed, 1).hits.map(resultOfHit) : [rows[active ?? 0]];
      if (row) (shiftKey ? copy : show)(row);
    } else return;
    event.preventDefault();
  };

  return (
    <Screen tab title={t`Search`}>
      <Toolbar>
        <SearchField
          ref={input}
          label={t`Search`}
          placeholder={t`In Arabic or English`}
          value={typed}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onKeyPress={IN_BROWSER ? onKey : undefined}
        />
        {typed !== '' && <IndexProgress findings={findings} onRetry={retry} />}
        <ResultStatus results={results} reached={reached} />
      </Toolbar>
      {rows.length > 0 ? (
        <ResultList results={results} active={active} onOpen={show} onCopy={copy} />
      ) : (
        <Body>
          {kind === 'recent' && (
            <EmptyState
              icon={Search}
              title={t`Find any detail`}
              message={t`Type a title, a field name or part of a value. What you copy will wait here for next time.`}
            />
          )}
          {kind === 'matches' && findings.stage === 'ready' && (
            <EmptyState
              icon={SearchX}
              title={t`Nothing matches`}
              message={t`Try fewer letters, or another word for it.`}
            >
              <Button label={t`Clear search`} onPress={() => change('')} />
            </EmptyState>
          )}
        </Body>
      )}
    </Screen>
  );
}
