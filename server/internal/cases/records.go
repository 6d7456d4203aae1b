package cases

import (
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/api"
)

// Each function returns a record of the case, or nil if the case has none that matches.

func findEvent(c api.Case, toStatus api.CaseStatus) *api.CaseEvent {
	return findFirst(c.Events, func(event api.CaseEvent) bool { return event.ToStatus == toStatus })
}

func findInspection(c api.Case, id uuid.UUID) *api.Inspection {
	if c.Inspection != nil && c.Inspection.ID == id {
		return c.Inspection
	}
	return findFirst(c.LateInspections, func(inspection api.Inspection) bool { return inspection.ID == id })
}

func findEarTag(c api.Case, id uuid.UUID) *api.EarTag {
	return findFirst(c.EarTags, func(tag api.EarTag) bool { return tag.ID == id })
}

func findValidEarTag(c api.Case, tagNo string) *api.EarTag {
	return findFirst(c.EarTags, func(tag api.EarTag) bool { return tag.TagNo == tagNo && isValidEarTag(tag) })
}

func findPhoto(c api.Case, id uuid.UUID) *api.Photo {
	return findFirst(c.Photos, func(photo api.Photo) bool { return photo.ID == id })
}

func findDisinfection(c api.Case, id uuid.UUID) *api.Disinfection {
	return findFirst(c.Disinfections, func(record api.Disinfection) bool { return record.ID == id })
}

func findFirst[T any](records []T, isMatch func(T) bool) *T {
	if index := slices.IndexFunc(records, isMatch); index >= 0 {
		return &records[index]
	}
	return nil
}
