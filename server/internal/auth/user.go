package auth

import (
	"context"
	"fmt"

	"clearherd/server/internal/api"
	"clearherd/server/internal/region"
)

// GetUser returns the profile of userID.
func (s Service) GetUser(ctx context.Context, userID string) (api.User, error) {
	var user api.User
	err := s.Pool.QueryRow(ctx,
		`SELECT id, username, name, phone, role, region_id, plant_id, active FROM users WHERE id = $1`, userID,
	).Scan(&user.ID, &user.Username, &user.Name, &user.Phone, &user.Role, &user.RegionID, &user.PlantID, &user.Active)
	if err != nil {
		return api.User{}, fmt.Errorf("read user %s: %w", userID, err)
	}
	user.RegionPath, err = region.ListPath(ctx, s.Pool, user.RegionID)
	return user, err
}
