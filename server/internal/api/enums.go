package api

// WasCollected reports whether a case with the status has been loaded, whatever has happened to it since.
func (s CaseStatus) WasCollected() bool {
	return s == CaseStatusCollected || s.WasDelivered()
}

// WasDelivered reports whether a case with the status has been delivered, whatever has happened to it since.
func (s CaseStatus) WasDelivered() bool {
	return s == CaseStatusDelivered || s == CaseStatusDisposed
}

// NeedsEarTags reports whether Collect requires one tag per head.
func (s Species) NeedsEarTags() bool {
	return s == SpeciesPig || s == SpeciesCattle
}
