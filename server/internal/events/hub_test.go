package events

import (
	"log/slog"
	"testing"
	"testing/synctest"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"clearherd/server/internal/auth"
)

// synctest fails the test at once if a delivery blocks.
func TestSubscriptionThatIsNeverReadDelaysNoOther(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub := NewHub(nil, slog.Default())
		actor := auth.Actor{CountyIDs: []string{"county"}}
		hub.Subscribe(actor)
		subscription := hub.Subscribe(actor)

		for range 10 * subscriptionQueueLength {
			expected := uuid.New()

			hub.deliverCaseChange(caseChange{CaseID: expected, CountyID: "county"})

			assert.Equal(t, &expected, (<-subscription.Events).CaseID)
		}
	})
}

func TestLastEventOfAFullQueueHasNoDelta(t *testing.T) {
	hub := NewHub(nil, slog.Default())
	subscription := hub.Subscribe(auth.Actor{CountyIDs: []string{"county"}})
	for range 2 * subscriptionQueueLength {
		hub.deliverCaseChange(caseChange{CountyID: "county"})
	}
	hub.Unsubscribe(subscription)

	var lastEvent Event
	for event := range subscription.Events {
		lastEvent = event
	}

	assert.Nil(t, lastEvent.Delta)
}
