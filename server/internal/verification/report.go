package verification

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"clearherd/server/internal/anomaly"
	"clearherd/server/internal/api"
	"clearherd/server/internal/phone"
)

const keeperKey = "keeper:"

// report is one version of what a case's report said.
type report struct {
	api.Position
	ReporterName, ReporterPhone string
	Species                     api.Species

	isByDispatcher bool
	// isBeforeArrival is false for every version of a follow-up.
	isBeforeArrival, isAfterCollection bool
}

// reportHistory is one case's report with its edits, oldest first.
type reportHistory struct {
	IsCreatedByDispatcher bool
	Current               report
	Edits                 []reportEdit
}

type reportEdit struct {
	// PreviousValues has only the fields that the edit changed.
	PreviousValues report
	// CaseStatus is the status that the server had when it stored the edit.
	CaseStatus     api.CaseStatus
	IsByDispatcher bool
}

type staffMember struct {
	Name, Phone string
	Role        api.Role
}

// listReports returns every version of the report, from the creation of the first original to now.
func (f facts) listReports() (reports []report) {
	for index, history := range f.ReportHistories {
		isFirstCase, isOwnCase := index == 0, index == len(f.ReportHistories)-1
		version := history.Current
		var versions []report
		for _, edit := range slices.Backward(history.Edits) {
			version.isByDispatcher = edit.IsByDispatcher
			version.isBeforeArrival = isFirstCase && (edit.CaseStatus == api.CaseStatusNew || edit.CaseStatus == api.CaseStatusAssigned)
			version.isAfterCollection = isOwnCase && edit.CaseStatus.WasCollected()
			versions = append(versions, version)
			version = version.undoEdit(edit.PreviousValues)
		}
		version.isByDispatcher, version.isBeforeArrival = history.IsCreatedByDispatcher, isFirstCase
		versions = append(versions, version)
		slices.Reverse(versions)
		reports = append(reports, versions...)
	}
	return reports
}

func (r report) undoEdit(previous report) report {
	return report{
		Position:     api.Position{Lat: cmp.Or(previous.Lat, r.Lat), Lng: cmp.Or(previous.Lng, r.Lng)},
		ReporterName: cmp.Or(previous.ReporterName, r.ReporterName), ReporterPhone: cmp.Or(previous.ReporterPhone, r.ReporterPhone),
		Species: cmp.Or(previous.Species, r.Species),
	}
}

// findLastReport returns the index of the newest version that matches, or 0.
func findLastReport(reports []report, isMatch func(report) bool) int {
	for index, r := range slices.Backward(reports) {
		if isMatch(r) {
			return index
		}
	}
	return 0
}

func getReportAtCollection(reports []report) report {
	return reports[findLastReport(reports, func(r report) bool { return !r.isAfterCollection })]
}

// checkKeeper compares the keeper with the one at Collect, so that several small edits are judged together. The collector
// writes a follow-up's report, so its keeper must also be one that the dispatcher's report has had.
func checkKeeper(f facts) []anomaly.Finding {
	reports := f.listReports()
	collected := getReportAtCollection(reports)
	if changes := listKeeperChanges(collected, reports[len(reports)-1]); len(changes) > 0 || !reports[0].isByDispatcher {
		return changes
	}
	if slices.ContainsFunc(reports, func(r report) bool { return r.isByDispatcher && len(listKeeperChanges(r, collected)) == 0 }) {
		return nil
	}
	return listKeeperChanges(reports[findLastReport(reports, func(r report) bool { return r.isByDispatcher })], collected)
}

func listKeeperChanges(before, after report) (findings []anomaly.Finding) {
	addChange := func(field api.EditedField, previousValue, newValue string) {
		// With the value in the key, a decision on one keeper does not cover the next.
		causeKey := keeperKey + uuid.NewSHA1(uuid.Nil, []byte(newValue)).String()
		findings = append(findings, newEdit(causeKey, field, &previousValue, &newValue))
	}
	if !isSpellingOfName(before.ReporterName, after.ReporterName) {
		addChange(api.EditedFieldReporterName, before.ReporterName, after.ReporterName)
	}
	if !phone.IsSameLine(before.ReporterPhone, after.ReporterPhone) {
		addChange(api.EditedFieldReporterPhone, before.ReporterPhone, after.ReporterPhone)
	}
	return anomaly.ShareCause(uuid.New(), findings...)
}

// checkKeeperPhone tries the phone at Collect too, so that a later edit does not remove the finding.
func checkKeeperPhone(f facts) []anomaly.Finding {
	// Staff find carcasses too, and an ownerless case pays no keeper.
	if f.Origin == api.CaseOriginOwnerless {
		return nil
	}
	reports := f.listReports()
	for _, member := range f.Staff {
		if phone.IsSameLine(member.Phone, getReportAtCollection(reports).ReporterPhone) ||
			phone.IsSameLine(member.Phone, reports[len(reports)-1].ReporterPhone) {
			return []anomaly.Finding{{
				CauseKey: member.Phone,
				Figures:  api.AnomalyFigures{KeeperPhone: &member.Phone, StaffName: &member.Name, StaffRole: &member.Role},
			}}
		}
	}
	return nil
}
