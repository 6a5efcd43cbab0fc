import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ChipRow, FilterChip } from '../../components/common';
import {
  REFERRAL_SORTS,
  REFERRAL_STATUSES,
  SERVICE_LINES,
} from '../../constants/labels';
import { selectDirectory } from '../../store/search/selectDirectory';
import { describeFilters } from '../../utils/search/describeSearch';
import { EMPTY_SEARCH } from '../../utils/search/filters';
import { AssigneeFilterSheet } from './AssigneeFilterSheet';
import { DateRangeSheet } from './DateRangeSheet';
import { MultipleChoiceSheet, SingleChoiceSheet } from './ChoiceSheets';

const getOptions = labelsByValue =>
  Object.entries(labelsByValue).map(([value, labels]) => ({
    value,
    ...labels,
  }));

const ANY_SERVICE_LINE = {
  value: null,
  label: 'Any service line',
  icon: 'asterisk',
  tone: 'neutral',
};

/** A chip for each filter, and the sheet that it opens. Changes apply as they are made. */
export function FilterBar({ filters, sort, onFiltersChange, onSortChange }) {
  const directory = useSelector(selectDirectory);
  const descriptions = describeFilters(filters, directory);
  const [openSheetName, setOpenSheetName] = useState(null);

  const getSheetProps = sheetName => ({
    visible: openSheetName === sheetName,
    onClose: () => setOpenSheetName(null),
  });

  function renderMenuChip(sheetName, title, description) {
    return (
      <FilterChip
        hasMenu
        label={description ?? title}
        aria-label={description ? `${title}: ${description}` : title}
        isSelected={Boolean(description)}
        onPress={() => setOpenSheetName(sheetName)}
      />
    );
  }

  return (
    <>
      <ChipRow label="Filters">
        {descriptions.sourceFacility && (
          <FilterChip
            isSelected
            role="checkbox"
            icon="close"
            label={descriptions.sourceFacility}
            onPress={() => onFiltersChange({ sourceFacility: null })}
          />
        )}
        {renderMenuChip('status', 'Status', descriptions.statuses)}
        {renderMenuChip(
          'serviceLine',
          'Service line',
          descriptions.serviceLine,
        )}
        <FilterChip
          role="checkbox"
          icon="flag-outline"
          label="Has flags"
          isSelected={filters.hasFlags === true}
          onPress={() =>
            onFiltersChange({ hasFlags: filters.hasFlags ? null : true })
          }
        />
        {renderMenuChip('branch', 'Branch', descriptions.branchIds)}
        {renderMenuChip('assignee', 'Assignee', descriptions.assigneeId)}
        {renderMenuChip('dateRange', 'Received', descriptions.dateRange)}
        {renderMenuChip(
          'sort',
          'Sort',
          sort === EMPTY_SEARCH.sort ? undefined : REFERRAL_SORTS[sort].label,
        )}
      </ChipRow>
      <MultipleChoiceSheet
        {...getSheetProps('status')}
        title="Status"
        options={getOptions(REFERRAL_STATUSES)}
        values={filters.statuses}
        onChange={statuses => onFiltersChange({ statuses })}
      />
      <SingleChoiceSheet
        {...getSheetProps('serviceLine')}
        title="Service line"
        options={[ANY_SERVICE_LINE, ...getOptions(SERVICE_LINES)]}
        value={filters.serviceLine ?? null}
        onChange={serviceLine => onFiltersChange({ serviceLine })}
      />
      <MultipleChoiceSheet
        {...getSheetProps('branch')}
        title="Branch"
        options={directory.branches.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        values={filters.branchIds}
        onChange={branchIds => onFiltersChange({ branchIds })}
      />
      <AssigneeFilterSheet
        {...getSheetProps('assignee')}
        assigneeId={filters.assigneeId}
        onChange={assigneeId => onFiltersChange({ assigneeId })}
      />
      <DateRangeSheet
        {...getSheetProps('dateRange')}
        from={filters.from ?? null}
        to={filters.to ?? null}
        onChange={onFiltersChange}
      />
      <SingleChoiceSheet
        {...getSheetProps('sort')}
        title="Sort"
        options={getOptions(REFERRAL_SORTS)}
        value={sort}
        onChange={onSortChange}
      />
    </>
  );
}
