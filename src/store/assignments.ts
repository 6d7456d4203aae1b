import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** An assignment that the collector has been told of and has not accepted yet. */
export interface AnnouncedAssignment {
  caseId: string;
  eventId: string;
  isRead: boolean;
}

export const assignmentsSlice = createSlice({
  name: 'assignments',
  initialState: [] as AnnouncedAssignment[],
  reducers: { assignmentsStored: (_, { payload }: PayloadAction<AnnouncedAssignment[]>) => payload },
  selectors: {
    selectAssignments: (state) => state,
    selectUnreadCount: (state) => state.filter(({ isRead }) => !isRead).length,
    selectIsUnread: (state, caseId: string) => state.some((entry) => entry.caseId === caseId && !entry.isRead),
  },
});

export const { assignmentsStored } = assignmentsSlice.actions;
export const { selectAssignments, selectUnreadCount, selectIsUnread } = assignmentsSlice.selectors;
