package verification

import (
	"testing"

	"clearherd/server/internal/api"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSpellingsOfOneName(t *testing.T) {
	t.Parallel()
	for _, names := range [][2]string{
		{"Wang Jianguo", "wang  jian-guo"}, {"Wang Jianguo", "Wang Jiangou"}, {"Wang Jianguo", "王建国"}, {"Li Xiuyng", "Lǐ Xiùyīng"},
		{"章伟", "张伟"}, {"王建国", "汪健國"}, {"李秀英", "李秀荚"}, {"张三", "张山"},
	} {
		assert.True(t, isSpellingOfName(names[0], names[1]), names)
	}
}

func TestNamesOfTwoPeople(t *testing.T) {
	t.Parallel()
	for _, names := range [][2]string{
		{"Wang Jianguo", "Li Jianguo"}, {"Zhang Wei", "Wang Wei"}, {"王建国", "李建国"}, {"王建国", "王小明"}, {"张伟", "张敏"}, {"王建国", "?"},
	} {
		assert.False(t, isSpellingOfName(names[0], names[1]), names)
	}
}

func TestKeeperMayChangeUntilTheServerHasCollect(t *testing.T) {
	t.Parallel()
	for status, expected := range map[api.CaseStatus][]string{api.CaseStatusOnSite: nil, api.CaseStatusCollected: {"edited_after_collection"}} {
		f := newDeliveredFixture()
		f.editReport(status, true, func(r *report) { r.ReporterPhone = "13800000001" })

		assert.Equal(t, expected, f.check(), status)
	}
}

func TestOnlyANamesSpellingMayChangeAfterCollect(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string][]string{"Wang Jiangou": nil, "Li Xiuying": {"edited_after_collection"}} {
		f := newDeliveredFixture()
		f.editReport(api.CaseStatusDelivered, true, func(r *report) { r.ReporterName = name })

		assert.Equal(t, expected, f.check(), name)
	}
}

func TestSmallEditsOfANameAreJudgedTogether(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	for _, name := range []string{"Wang Jianjun", "Wang Xianjun", "Wang Xiaojun"} {
		f.editReport(api.CaseStatusCollected, true, func(r *report) { r.ReporterName = name })
	}

	assert.Equal(t, []string{"edited_after_collection"}, f.check())
}

func TestFollowUpMustKeepTheDispatchersKeeper(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.followUp().ReporterName = "Li Xiuying"

	assert.Equal(t, []string{"edited_after_collection"}, f.check())
}

func TestFollowUpMayHaveTheKeeperThatItsCollectorLastSaw(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	seen := f.ReportHistories[0].Current
	f.editReport(api.CaseStatusOnSite, true, func(r *report) { r.ReporterName = "Li Xiuying" })
	*f.followUp() = seen

	assert.Empty(t, f.check())
}

func TestLostEvidenceIsNamed(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.getRecord(api.CheckedStepSitePhoto).IsVoided = true

	actual := f.listFindings()

	require.Len(t, actual, 1)
	assert.Equal(t, api.AnomalyFigures{EditedField: new(api.EditedFieldSitePhoto)}, actual[0].Figures)
}

func TestVoidedPhotoCanBeReplacedUntilTheDisposal(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.Status, f.getRecord(api.CheckedStepSitePhoto).IsVoided = api.CaseStatusDelivered, true

	assert.Empty(t, f.check())
}

func TestStaffPhoneThatWasCorrectedBeforeCollectIsNoFinding(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.Staff = []staffMember{{Phone: "13800000000"}}
	f.editReport(api.CaseStatusAssigned, true, func(r *report) { r.ReporterPhone = "13800000001" })

	assert.Empty(t, f.check())
}

func TestStaffPhoneStaysAFindingAfterALaterEdit(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.Staff = []staffMember{{Phone: "13800000000"}}
	f.editReport(api.CaseStatusCollected, true, func(r *report) { r.ReporterPhone = "13800000001" })

	assert.Equal(t, []string{"edited_after_collection", "conflict_of_interest"}, f.check())
}

func TestAreaCodeAddedAfterCollectIsNoOtherKeeper(t *testing.T) {
	t.Parallel()

	actual := listKeeperChanges(report{ReporterPhone: "6221234"}, report{ReporterPhone: "07136221234,801"})

	assert.Empty(t, actual)
}

func TestOnlyANationalTagHasASpecies(t *testing.T) {
	t.Parallel()
	for tagNo, expected := range map[string][]string{
		"242118200012345": {"tag_species"}, "342118200012345": {"tag_species"}, "942118200012345": nil, "2504": nil,
	} {
		f := newDeliveredFixture()
		f.TagNos = []string{tagNo}

		assert.Equal(t, expected, f.check(), tagNo)
	}
}

func TestReportedPigsMayTurnOutToBeATaggedSpecies(t *testing.T) {
	t.Parallel()
	for species, expected := range map[api.Species][]string{api.SpeciesCattle: nil, api.SpeciesOther: {"untagged_species"}} {
		f := newDeliveredFixture()
		f.Inspection.Species, f.TagNos = species, nil

		assert.Equal(t, expected, f.check(), species)
	}
}

func TestReportedSpeciesMayBeCorrectedUntilTheArrival(t *testing.T) {
	t.Parallel()
	for status, expected := range map[api.CaseStatus][]string{api.CaseStatusAssigned: nil, api.CaseStatusOnSite: {"untagged_species"}} {
		f := newDeliveredFixture()
		f.Inspection.Species, f.TagNos = api.SpeciesSheep, nil
		f.editReport(status, true, func(r *report) { r.Species = api.SpeciesSheep })

		assert.Equal(t, expected, f.check(), status)
	}
}

func TestFollowUpKeepsItsOriginalsReportedSpecies(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.Inspection.Species, f.TagNos, f.followUp().Species = api.SpeciesOther, nil, api.SpeciesOther

	assert.Equal(t, []string{"untagged_species"}, f.check())
}

func TestShortTagsOfStrangersMayBeSimilar(t *testing.T) {
	t.Parallel()
	for tagNo, expected := range map[string][]string{"A123456": nil, "A1234567": {"tag_similar"}} {
		f := newDeliveredFixture()
		f.similarTags = []similarTag{{TagNo: tagNo, OtherTagNo: tagNo + "X"}}

		assert.Equal(t, expected, f.check(), tagNo)
	}
}

func TestShortTagsOfOneKeeperMayNotBeSimilar(t *testing.T) {
	t.Parallel()
	f := newDeliveredFixture()
	f.similarTags = []similarTag{{TagNo: "5504", OtherTagNo: "55041", HasSameParty: true}}

	assert.Equal(t, []string{"tag_similar"}, f.check())
}
