package httpapi_test

import (
	"bytes"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"clearherd/server/internal/api"
	"clearherd/server/internal/httpapi/apitest"
)

func buildFarm() apitest.Request {
	return apitest.Post("/farms", apitest.Fields{"id": uuid.New(), "regionId": "village", "keeperName": "李桂芳", "phones": []string{"13912345678"}})
}

func createFarm(server *apitest.Server, fields apitest.Fields) api.Farm {
	return apitest.Decode[api.Farm](server.Dispatcher.Send(buildFarm().With(fields)))
}

func buildFarmEdit(subject api.Farm, fields apitest.Fields) apitest.Request {
	return apitest.Patch("/farms", subject.ID, apitest.Fields{"version": subject.Version}).With(fields)
}

func buildMerge(source, target api.Farm) apitest.Request {
	return apitest.Post("/farms/"+source.ID.String()+"/merge", apitest.Fields{"version": source.Version, "intoFarmId": target.ID})
}

func getFarm(client *apitest.Client, farmID uuid.UUID) api.FarmDetail {
	return apitest.Decode[api.FarmDetail](client.Get("/farms/" + farmID.String()))
}

func TestFarmSearch(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	subject := createFarm(server, apitest.Fields{"phones": []string{"139 1234 5678", "0713-6221234-801"}, "registrationNo": "hb-4211 0077"})
	createCaseWith(server, apitest.Fields{"reporterName": "李贵方", "reporterPhone": "13912345678"})
	createFarm(server, apitest.Fields{"regionId": "direct-village", "keeperName": "Zhang Fugui", "phones": []string{"13700000000"}})
	server.CreateOtherCase()

	for _, text := range []string{"桂芳", "贵方", "+86 13912345678", "5678", "07136221234", "6221234", "HB42110077", "0077", "石牛", "meichuan"} {
		server.RunSubtest("finds "+text, func(t *testing.T, server *apitest.Server) {
			assert.Equal(t, []string{subject.ID.String()}, listIDs(server.ProvinceSupervisor, "/farms?searchText="+url.QueryEscape(text)))
		})
	}
	server.RunSubtest("stays in the user's scope", func(t *testing.T, server *apitest.Server) {
		assert.Empty(t, listIDs(server.Dispatcher, "/farms?searchText=13800000000"))
	})
	server.RunSubtest("narrows to a region", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, []string{subject.ID.String()}, listIDs(server.ProvinceSupervisor, "/farms?scope=township"))
	})
}

func insertFarms(server *apitest.Server, count int) {
	server.ExecSQL(`INSERT INTO farms (county_id, region_id, keeper_name, phones) SELECT 'county', 'village', n, '{}' FROM generate_series(1, $1) n`, count)
}

func TestFarmListContinuesAfterItsCursor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insertFarms(server, 31)

	firstPage := apitest.Decode[api.FarmList](server.Dispatcher.Get("/farms"))

	assert.Len(t, firstPage.Items, 30)
	assert.Len(t, listIDs(server.Dispatcher, "/farms?cursor="+*firstPage.NextCursor), 1)
}

func TestFarmChangesHaveOnlyWhatWasWrittenSinceTheCursor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insertFarms(server, 2)
	server.CreateOtherCase()
	whole := apitest.Decode[api.FarmChanges](server.Collector.Get("/farms/changes"))
	require.Len(t, whole.Items, 2)

	server.ExecSQL(`UPDATE farms SET keeper_name = 'Renamed' WHERE id = $1`, whole.Items[0].ID)

	actual := apitest.Decode[api.FarmChanges](server.Collector.Get("/farms/changes?since=" + whole.SyncCursor))
	assert.Equal(t, []string{"Renamed"}, apitest.Map(actual.Items, func(f api.Farm) string { return f.KeeperName }))
	assert.False(t, actual.IsWhole)
}

func TestFarmChangesAreWholeAfterARestore(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	insertFarms(server, 2)
	cursor := apitest.Decode[api.FarmChanges](server.Collector.Get("/farms/changes")).SyncCursor

	server.ExecSQL(`UPDATE database_epoch SET epoch = 1`)

	actual := apitest.Decode[api.FarmChanges](server.Dispatcher.Get("/farms/changes?since=" + cursor))
	assert.True(t, actual.IsWhole)
	assert.Len(t, actual.Items, 2)
}

func TestFarmTotalsItsCases(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	earlier := createCaseWith(server, apitest.Fields{"reportedHead": 5})
	server.ExecSQL(`UPDATE cases SET created_at = created_at - interval '2 years' WHERE id = $1`, earlier.ID)
	server.CreateCase(api.CaseStatusDisposed)
	server.CreateCase(api.CaseStatusCancelled)
	createCaseWith(server, apitest.Fields{"species": "poultry", "reportedHead": 40, "estimatedWeightKg": 60.5})
	createCaseWith(server, apitest.Fields{"reporterPhone": "13700000000"})

	actual := getFarm(server.Dispatcher, *earlier.FarmID)

	server.RunSubtest("by species", func(t *testing.T, _ *apitest.Server) {
		assert.Equal(t, []int{6, 40}, apitest.Map(actual.BySpecies, func(row api.SpeciesRow) int { return row.ReportedHead }))
	})
	server.RunSubtest("for all time", func(t *testing.T, _ *apitest.Server) {
		assert.Equal(t, 4, actual.Totals.CaseCount)
		assert.Equal(t, 1060.5, actual.Totals.ReportedWeightKg)
		assert.Equal(t, 1, actual.Totals.VerifiedHead)
	})
	server.RunSubtest("for the last twelve months", func(t *testing.T, _ *apitest.Server) {
		require.Len(t, actual.Months, 12)
		assert.Equal(t, 41, actual.YearTotals.ReportedHead)
		assert.Equal(t, actual.YearTotals, actual.Months[11].ReportFigures)
	})
	server.RunSubtest("and lists them", func(t *testing.T, server *apitest.Server) {
		assert.Len(t, listIDs(server.Dispatcher, "/cases?farmId="+actual.ID.String()), 4)
	})
	server.RunSubtest("and exports them", func(t *testing.T, server *apitest.Server) {
		workbook, err := excelize.OpenReader(bytes.NewReader(server.ProvinceSupervisor.Get("/farms/" + actual.ID.String() + "/export").Body))
		require.NoError(t, err)
		assert.Len(t, readLedger(t, workbook), 4)
		assert.Contains(t, readRows(t, workbook, "Summary"), []string{"Region", "Wuxue · Meichuan · Shi Niu"})
	})
}

func TestFarmTotalsShowACollectorNoFlag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := server.CreateCase(api.CaseStatusDisposed)

	flagCase(server, c)

	assert.Equal(t, 1, getFarm(server.Collector, *c.FarmID).Totals.VerifiedHead)
	assert.Equal(t, 1, getFarm(server.Dispatcher, *c.FarmID).Totals.ReviewHead)
}

func TestFarmEditIsRecorded(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	subject := createFarm(server, apitest.Fields{"insurer": "PICC"})

	server.Dispatcher.MustSend(buildFarmEdit(subject, apitest.Fields{"insurer": " ", "herdSizes": apitest.Fields{"pig": 200}}))

	actual := getFarm(server.Dispatcher, subject.ID).Revisions
	require.Len(t, actual, 1)
	assert.Equal(t, map[string]any{"insurer": "PICC", "herdSizes": nil}, actual[0].PreviousValues)
	assert.Equal(t, map[string]any{"insurer": nil, "herdSizes": map[string]any{"pig": 200.0}}, actual[0].NewValues)
}

func TestStaleFarmEditGetsTheServersFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	subject := createFarm(server, nil)
	expected := apitest.Decode[api.Farm](server.Dispatcher.Send(buildFarmEdit(subject, apitest.Fields{"keeperName": "First"})))

	actual := server.Dispatcher.Send(buildFarmEdit(subject, apitest.Fields{"keeperName": "Second"}))

	assert.Equal(t, &expected, actual.RequireProblem(http.StatusConflict, api.ProblemCodeStaleVersion).ServerFarm)
}

func TestFarmCannotTakeAnothersRegistrationNo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createFarm(server, apitest.Fields{"registrationNo": "HB77"})

	server.Dispatcher.Send(buildFarm().With(apitest.Fields{"registrationNo": "hb-77"})).
		RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeRegistrationNoTaken)
}

func TestFarmCannotHaveAHotline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.Dispatcher.Send(buildFarm().With(apitest.Fields{"phones": []string{"12345"}})).RequireInvalidField("phones")
}

func TestLikelyDuplicatesShareAPhoneOrANameAndVillage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	subject := createFarm(server, apitest.Fields{"registrationNo": "A1"})
	samePhone := createFarm(server, apitest.Fields{"keeperName": "李贵方", "regionId": "direct-village"})
	sameName := createFarm(server, apitest.Fields{"keeperName": "李 桂芳", "phones": []string{"13700000000"}})
	createFarm(server, apitest.Fields{"regionId": "direct-village", "phones": []string{"13700000001"}})
	createFarm(server, apitest.Fields{"registrationNo": "A2"})

	actual := getFarm(server.Dispatcher, subject.ID).LikelyDuplicates

	assert.ElementsMatch(t, []api.Farm{samePhone, sameName}, actual)
}

func TestMerge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	target := createFarm(server, nil)
	source := createFarm(server, apitest.Fields{
		"keeperName": "李贵方", "regionId": "direct-village", "phones": []string{"13700000000"}, "registrationNo": "HB77", "insurer": "PICC",
	})
	c := createCaseWith(server, apitest.Fields{"farmId": source.ID, "reporterName": "李贵方"})
	syncCursor := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases")).SyncCursor

	actual := apitest.Decode[api.Farm](server.Dispatcher.Send(buildMerge(source, target)))

	server.RunSubtest("adds the names, the phones and what the farm lacked", func(t *testing.T, _ *apitest.Server) {
		assert.Equal(t, []string{"李贵方"}, actual.OtherNames)
		assert.Equal(t, []string{"13912345678", "13700000000"}, actual.Phones)
		assert.Equal(t, []*string{new("HB77"), new("PICC")}, []*string{actual.RegistrationNo, actual.Insurer})
	})
	server.RunSubtest("moves the cases for phones too, and raises no version", func(t *testing.T, server *apitest.Server) {
		synced := apitest.Decode[api.CaseList](server.Dispatcher.Get("/cases?since=" + syncCursor)).Items
		require.Len(t, synced, 1)
		assert.Equal(t, target.ID, *synced[0].FarmID)
		assert.Equal(t, c.Version, synced[0].Version)
	})
	server.RunSubtest("is recorded", func(t *testing.T, server *apitest.Server) {
		mergedFarm := getFarm(server.Dispatcher, target.ID).Revisions[0].MergedFarm
		assert.Equal(t, source.ID, mergedFarm.ID)
		assert.Equal(t, 1, mergedFarm.CaseCount)
	})
	server.RunSubtest("leaves an alias that is not listed", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, target.ID, getFarm(server.Dispatcher, source.ID).ID)
		assert.Equal(t, []string{target.ID.String()}, listIDs(server.Dispatcher, "/farms"))
	})
	server.RunSubtest("takes a call that names the alias, or its phone and village", func(t *testing.T, server *apitest.Server) {
		for _, fields := range []apitest.Fields{{"farmId": source.ID}, {"regionId": "direct-village", "reporterPhone": "13700000000"}} {
			assert.Equal(t, target.ID, *createCaseWith(server, fields).FarmID)
		}
	})
	server.RunSubtest("makes an edit of the alias stale", func(t *testing.T, server *apitest.Server) {
		refusal := server.Dispatcher.Send(buildFarmEdit(source, apitest.Fields{"version": actual.Version, "kind": "commercial"})).
			RequireProblem(http.StatusConflict, api.ProblemCodeStaleVersion)
		assert.Equal(t, target.ID, refusal.ServerFarm.ID)
	})
	server.RunSubtest("is not undone by the opposite merge", func(t *testing.T, server *apitest.Server) {
		assert.Equal(t, target.ID, apitest.Decode[api.Farm](server.Dispatcher.Send(buildMerge(target, source))).ID)
	})
}

func TestAliasFollowsASecondMerge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, last := createFarm(server, nil), createFarm(server, nil)
	second := apitest.Decode[api.Farm](server.Dispatcher.Send(buildMerge(first, createFarm(server, nil))))

	server.Dispatcher.MustSend(buildMerge(second, last))

	assert.Equal(t, last.ID, getFarm(server.Dispatcher, first.ID).ID)
}

func TestTwoRegisteredFarmsAreNotMerged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	source, target := createFarm(server, apitest.Fields{"registrationNo": "A1"}), createFarm(server, apitest.Fields{"registrationNo": "A2"})

	server.Dispatcher.Send(buildMerge(source, target)).RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeFarmsBothRegistered)
}

const arrivalLat = 30.002

// collectAfterArrival arrives 220 m from the pin and inspects at inspectionLat.
func collectAfterArrival(server *apitest.Server, arrival apitest.Fields, inspectionLat float64) api.Case {
	c := server.CreateCase(api.CaseStatusAssigned)
	c = apitest.Decode[api.Case](server.Collector.Send(
		server.BuildTransition(c, api.CaseStatusOnSite).With(apitest.Fields{"lat": arrivalLat}).With(arrival)))
	server.AddEvidence(c)
	server.ExecSQL(`UPDATE inspections SET lat = $2, lng = 115 WHERE case_id = $1`, c.ID, inspectionLat)
	return server.MoveCase(c, api.CaseStatusCollected)
}

func TestArrivalConfirmsTheFarmsPin(t *testing.T) {
	t.Parallel()

	for name, example := range map[string]struct {
		arrival                    apitest.Fields
		inspectionLat, expectedLat float64
	}{
		"with a real fix where the evidence was recorded": {nil, 30.001, arrivalLat},
		"not with a faked fix":                            {apitest.Fields{"isMocked": true}, 30.001, 30},
		"not with evidence from elsewhere":                {nil, 30.02, 30},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)

			actual := getFarm(server.Dispatcher, *collectAfterArrival(server, example.arrival, example.inspectionLat).FarmID)

			assert.Equal(t, example.expectedLat, *actual.Lat)
			assert.Equal(t, example.expectedLat == arrivalLat, actual.IsPinConfirmed)
		})
	}
}

func TestDoubtOnTheSiteWithdrawsTheConfirmation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := collectAfterArrival(server, nil, arrivalLat)

	server.ExecSQL(`INSERT INTO anomalies (case_id, type, figures, created_at) VALUES ($1, 'site_unconfirmed', '{}', now())`, c.ID)

	assert.False(t, getFarm(server.Dispatcher, *c.FarmID).IsPinConfirmed)
}

func TestNewerOfAnArrivalAndACorrectionIsThePin(t *testing.T) {
	t.Parallel()

	for name, example := range map[string]struct {
		delay       time.Duration
		expectedLat float64
	}{"a later correction": {time.Minute, 30.5}, "an earlier correction that syncs late": {-time.Minute, arrivalLat}} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			subject := getFarm(server.Dispatcher, *collectAfterArrival(server, nil, arrivalLat).FarmID).Farm
			correctedAt := server.Clock.Now().Add(example.delay)
			server.Clock.Advance(time.Hour)

			actual := apitest.Decode[api.Farm](server.Dispatcher.Send(buildFarmEdit(subject, apitest.Fields{"lat": 30.5, "lng": 115, "at": correctedAt})))

			assert.Equal(t, example.expectedLat, *actual.Lat)
		})
	}
}

func TestDispatchersMoveOfACasesPinCorrectsTheFarm(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := collectAfterArrival(server, nil, arrivalLat)
	server.Clock.Advance(time.Minute)

	editCaseReport(server, c, apitest.Fields{"lat": 30.003, "lng": 115})

	assert.Equal(t, 30.003, *getFarm(server.Dispatcher, *c.FarmID).Lat)
}

func TestArrivalForAnimalsThatTheKeeperBroughtInConfirmsNoPin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	c := collectAfterArrival(server, nil, arrivalLat)

	editCaseReport(server, c, apitest.Fields{"isBroughtInByKeeper": true})

	assert.False(t, getFarm(server.Dispatcher, *c.FarmID).IsPinConfirmed)
}

func TestStaffFinderOfAnOwnerlessCaseRaisesNoConflictOfInterest(t *testing.T) {
	t.Parallel()

	for origin, expectedCount := range map[string]int{"farm": 1, "ownerless": 0} {
		t.Run(origin, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			c := createCaseWith(server, apitest.Fields{"origin": origin, "reporterPhone": "13900000000"})
			c = server.AddEvidence(server.MoveCase(server.MoveCase(c, api.CaseStatusAssigned), api.CaseStatusOnSite))

			server.MoveCase(server.MoveCase(c, api.CaseStatusCollected), api.CaseStatusDelivered)
			server.RunChecks()

			assert.Equal(t, expectedCount, server.CountRows("anomalies WHERE type = 'conflict_of_interest'"))
		})
	}
}
