package cases

import (
	"slices"

	"clearherd/server/internal/api"
)

// The app repeats these rules for offline work. testdata/rule_examples.json holds both sides to the same results.

const (
	maxArrivalDistanceM = 500
	// MaxTagCount is the most valid tags of a case, and the most of a receipt.
	MaxTagCount = 20_000
)

var nextStatuses = map[api.CaseStatus][]api.CaseStatus{
	api.CaseStatusNew:       {api.CaseStatusAssigned, api.CaseStatusCancelled},
	api.CaseStatusAssigned:  {api.CaseStatusOnSite, api.CaseStatusCancelled},
	api.CaseStatusOnSite:    {api.CaseStatusCollected, api.CaseStatusCancelled},
	api.CaseStatusCollected: {api.CaseStatusDelivered},
	api.CaseStatusDelivered: {api.CaseStatusDisposed},
}

func canTransition(from, to api.CaseStatus) bool {
	return slices.Contains(nextStatuses[from], to)
}

// isArrivalReasonRequired takes the distance from the pin, or nil if the phone had no position.
func isArrivalReasonRequired(distanceM *int) bool {
	return distanceM == nil || *distanceM > maxArrivalDistanceM
}

// listMissingRequirements returns what a case lacks for Collect.
func listMissingRequirements(c api.Case) []api.CollectRequirement {
	missing := []api.CollectRequirement{}
	if isArrivalMissing(c) {
		missing = append(missing, api.CollectRequirementArrival)
	}
	if c.Inspection == nil {
		missing = append(missing, api.CollectRequirementInspection)
	}
	if !hasValidPhoto(c, api.PhotoKindCarcass) {
		missing = append(missing, api.CollectRequirementCarcassPhoto)
	}
	if !hasValidPhoto(c, api.PhotoKindSite) {
		missing = append(missing, api.CollectRequirementSitePhoto)
	}
	if load := c.GetLoad(); load.Species.NeedsEarTags() && len(listValidTagNos(c)) != load.Head {
		missing = append(missing, api.CollectRequirementEarTags)
	}
	if !hasSiteDisinfection(c) {
		missing = append(missing, api.CollectRequirementSiteDisinfection)
	}
	return missing
}

// isArrivalMissing reports whether the case has a collector who has never arrived. An event with a collector is an assignment.
func isArrivalMissing(c api.Case) bool {
	return c.CollectorID != nil && !slices.ContainsFunc(c.Events, func(event api.CaseEvent) bool {
		return event.ToStatus == api.CaseStatusOnSite && event.CollectorID == nil && event.By.ID == *c.CollectorID
	})
}

func hasValidPhoto(c api.Case, kind api.PhotoKind) bool {
	return slices.ContainsFunc(c.Photos, func(photo api.Photo) bool {
		return photo.Kind == kind && photo.VoidReason == nil && !photo.IsLate
	})
}

func hasSiteDisinfection(c api.Case) bool {
	return slices.ContainsFunc(c.Disinfections, func(record api.Disinfection) bool {
		return record.Place == api.DisinfectionPlaceSite && !record.IsLate
	})
}

func isValidEarTag(tag api.EarTag) bool {
	return tag.VoidReason == nil && !tag.IsLate
}

func listValidTagNos(c api.Case) []string {
	var tagNos []string
	for _, tag := range c.EarTags {
		if isValidEarTag(tag) {
			tagNos = append(tagNos, tag.TagNo)
		}
	}
	return tagNos
}
