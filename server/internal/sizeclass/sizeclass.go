// Package sizeclass reads the administrator's size classes, and sorts inspected animals into them.
package sizeclass

import (
	"context"
	"fmt"
	"math"
	"slices"

	"clearherd/server/internal/api"
	"clearherd/server/internal/database"
	"clearherd/server/internal/problem"
)

// Classification is what an inspection stores. It has groups, or the class of its average weight, or neither.
type Classification struct {
	Groups  api.SizeGroups
	ClassID *string
}

// List returns the classes that any of countyIDs uses: for each species, the active ones of its nearest region that has any.
func List(ctx context.Context, db database.Querier, countyIDs []string) ([]api.SizeClass, error) {
	return selectClasses(ctx, db, `
		active AND (region_id, species) IN (
			SELECT DISTINCT ON (county.id, species) region_id, species
			FROM regions county JOIN size_classes ON region_id = ANY(county.path) AND size_classes.active
			WHERE county.id = ANY($1::text[]) ORDER BY county.id, species, array_position(county.path, region_id::text) DESC)`, countyIDs)
}

// GetForGroups returns the classes that groups name, by id. It includes retired ones, which an offline phone may still offer.
func GetForGroups(ctx context.Context, db database.Querier, groups api.SizeGroups) (map[string]api.SizeClass, error) {
	ids := make([]string, len(groups))
	for index, group := range groups {
		ids[index] = group.SizeClassID
	}
	classes, err := selectClasses(ctx, db, `id = ANY($1::text[])`, ids)
	classesByID := map[string]api.SizeClass{}
	for _, class := range classes {
		classesByID[class.ID] = class
	}
	return classesByID, err
}

func selectClasses(ctx context.Context, db database.Querier, condition string, args ...any) ([]api.SizeClass, error) {
	classes, err := database.SelectValue[[]api.SizeClass](ctx, db, `
		SELECT coalesce(json_agg(document ORDER BY species, min_weight_kg, id), '[]') FROM size_class_documents WHERE `+condition, args...)
	if err != nil {
		return nil, fmt.Errorf("select size classes: %w", err)
	}
	return classes, nil
}

// Classify returns the classification of a load in countyID, or the refusal of groups that do not split it.
func Classify(ctx context.Context, db database.Querier, countyID string, load api.Load, groups api.SizeGroups) (Classification, error) {
	if len(groups) == 0 {
		classes, err := List(ctx, db, []string{countyID})
		return Classification{ClassID: findClassID(classes, load)}, err
	}
	classes, err := selectClasses(ctx, db,
		`species = $1 AND region_id IN (SELECT unnest(path) FROM regions WHERE id = $2)`, load.Species, countyID)
	if err != nil {
		return Classification{}, err
	}
	namedGroups, err := nameGroups(groups, classes)
	if err != nil {
		return Classification{}, err
	}
	return Classification{Groups: namedGroups}, requireTotals(groups, load)
}

// findClassID gives an average on the boundary between two classes to the heavier one. classes ascend by weight.
func findClassID(classes []api.SizeClass, load api.Load) *string {
	for _, class := range slices.Backward(classes) {
		if class.Species == load.Species && IsAverageInClass(class, load.Head, load.WeightKg) {
			return &class.ID
		}
	}
	return nil
}

// nameGroups returns groups as they are stored: in the order of classes, with their names and with two decimals.
func nameGroups(groups api.SizeGroups, classes []api.SizeClass) (named api.SizeGroups, err error) {
	for _, class := range classes {
		if index := slices.IndexFunc(groups, func(group api.SizeGroup) bool { return group.SizeClassID == class.ID }); index >= 0 {
			group := groups[index]
			group.Name, group.EnglishName, group.WeightKg = class.Name, class.EnglishName, toHundredths(group.WeightKg)/100
			named = append(named, group)
		}
	}
	if len(named) != len(groups) {
		return nil, problem.NewInvalidField("groups", "repeat a sizeClassId, or name one that is not of this species and county")
	}
	return named, nil
}

func requireTotals(groups api.SizeGroups, load api.Load) error {
	head, weight := 0, 0.0
	for _, group := range groups {
		head += group.Head
		weight += toHundredths(group.WeightKg)
	}
	if head != load.Head || weight != toHundredths(load.WeightKg) {
		return problem.NewInvalidField("groups", "add up to head %d and weightKg %g, not %d and %g", head, weight/100, load.Head, load.WeightKg)
	}
	return nil
}

// AreSameGroups compares the classes and quantities of two splits, and not their names.
func AreSameGroups(first, second api.SizeGroups) bool {
	return slices.EqualFunc(first, second, func(a, b api.SizeGroup) bool {
		return a.SizeClassID == b.SizeClassID && a.Head == b.Head && a.WeightKg == b.WeightKg
	})
}

// IsAverageInClass counts an average exactly at a limit as within the class.
func IsAverageInClass(class api.SizeClass, head int, weightKg float64) bool {
	weight := toHundredths(weightKg)
	return weight >= toHundredths(class.MinWeightKg)*float64(head) &&
		(class.MaxWeightKg == nil || weight <= toHundredths(*class.MaxWeightKg)*float64(head))
}

// toHundredths returns a whole number, because binary fractions misjudge a sum, or a weight at a limit.
func toHundredths(weightKg float64) float64 {
	return math.Round(weightKg * 100)
}
