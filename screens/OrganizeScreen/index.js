// Manages the user's categories, locations and tags.
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import ScreenContainer from '../../components/ScreenContainer';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import { TERM_KINDS } from '../../domain/terms';
import { strings } from '../../locales';
import { selectActiveBoxes } from '../../store';
import { countBoxesByTerm } from '../../utils/countBoxesByTerm';
import TermSection from './TermSection';

export default function OrganizeScreen() {
  const boxes = useSelector(selectActiveBoxes);
  const boxCounts = useMemo(() => countBoxesByTerm(boxes), [boxes]);

  return (
    <ScreenContainer>
      <ScreenHeader title={strings.organize.title} />
      <ScreenScrollView>
        {TERM_KINDS.map((kind) => (
          <TermSection key={kind} kind={kind} boxCounts={boxCounts} />
        ))}
      </ScreenScrollView>
    </ScreenContainer>
  );
}
